import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { mapQuery } from "@/components/feedback/queryState";
import { QuerySheet } from "@/components/sheets/QuerySheet";
import { useDisclosure } from "@/components/useDisclosure";
import type { Reminder } from "@/domain/reminders/reminder";

import { useListPollinationsQuery } from "../queries";
import { CollectSeedsSheet } from "./CollectSeedsSheet";

export function CollectSeedsAction({ reminder }: { reminder: Reminder }): ReactNode {
  const sheet = useDisclosure();
  const query = mapQuery(useListPollinationsQuery(), (pollinations) =>
    pollinations.find(({ id }) => id === reminder.id)
  );
  return (
    <>
      <Button
        variant="outlined"
        label="Collect"
        accessibilityLabel={`Collect ${reminder.detail}`}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <QuerySheet title="Seeds collected" query={query} onClose={sheet.close}>
          {(pollination) => (
            <CollectSeedsSheet pollination={pollination} onClose={sheet.close} />
          )}
        </QuerySheet>
      )}
    </>
  );
}
