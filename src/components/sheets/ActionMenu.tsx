import type { ReactNode } from "react";

import type { Action } from "../controls/Button";
import { IconButton } from "../controls/IconButton";
import type { IconName } from "../Icon";
import { Card, type CardProps } from "../layout/Card";
import { ListRow } from "../layout/ListRow";
import { Stack } from "../layout/Stack";
import { useDisclosure } from "../useDisclosure";
import { Sheet } from "./Sheet";

export interface MenuAction extends Action {
  icon: IconName;
  destructive?: boolean;
}

interface MenuProps {
  title: string;
  actions: (MenuAction | false)[];
}

function ActionSheet({
  title,
  actions,
  onClose
}: MenuProps & { onClose: () => void }): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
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
                onClose();
                onPress();
              }}
            />
          ))}
      </Stack>
    </Sheet>
  );
}

/** An overflow button whose actions open at the bottom of the screen, within thumb reach. */
export function ActionMenu(props: MenuProps): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <IconButton icon="dots-vertical" label="More actions" onPress={sheet.open} />
      {sheet.isOpen && <ActionSheet {...props} onClose={sheet.close} />}
    </>
  );
}

/** A card that opens its record's actions when pressed. */
export function MenuCard({
  actions,
  ...cardProps
}: MenuProps & Omit<CardProps, "onPress">): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <Card {...cardProps} onPress={sheet.open} />
      {sheet.isOpen && (
        <ActionSheet title={cardProps.title} actions={actions} onClose={sheet.close} />
      )}
    </>
  );
}
