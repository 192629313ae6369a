import type { ReactNode } from "react";

import type { Action } from "../controls/Button";
import { IconButton } from "../controls/IconButton";
import type { IconName } from "../Icon";
import { ListRow } from "../layout/ListRow";
import { Stack } from "../layout/Stack";
import { useDisclosure } from "../useDisclosure";
import { Sheet } from "./Sheet";

export interface MenuAction extends Action {
  icon: IconName;
  destructive?: boolean;
}

interface Props {
  title: string;
  actions: (MenuAction | false)[];
}

/** An overflow button whose actions open at the bottom of the screen, within thumb reach. */
export function ActionMenu({ title, actions }: Props): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <IconButton icon="dots-vertical" label="More actions" onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title={title} onClose={sheet.close}>
          <Stack gap={6}>
            {actions
              .filter((action) => action !== false)
              .map(({ label, icon, destructive, onPress }) => (
                <ListRow
                  key={label}
                  icon={icon}
                  tone={destructive ? "danger" : "accent"}
                  title={label}
                  trailing={null}
                  onPress={() => {
                    sheet.close();
                    onPress();
                  }}
                />
              ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
}
