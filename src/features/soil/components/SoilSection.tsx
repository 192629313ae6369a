import type { ReactNode } from "react";

import { mapQuery } from "@/components/feedback/queryState";
import { RecordList } from "@/components/layout/RecordList";
import { useDisclosure } from "@/components/useDisclosure";
import { NotificationBanner } from "@/features/today/components/NotificationBanner";
import { useStackNavigation } from "@/routes";

import { useListSoilBatchesQuery } from "../queries";
import { SoilBatchCard } from "./SoilBatchCard";
import { SoilBatchSheet } from "./SoilBatchSheet";

/** With `projectId`, lists the batches used in that project and the unused ones. */
export function SoilSection({ projectId }: { projectId?: string }): ReactNode {
  const navigation = useStackNavigation();
  const sheet = useDisclosure();
  const query = mapQuery(useListSoilBatchesQuery(), (batches) =>
    batches.filter(
      ({ usedInProjectId }) =>
        !projectId || !usedInProjectId || usedInProjectId === projectId
    )
  );

  return (
    <>
      <RecordList
        items={query}
        notice={<NotificationBanner />}
        renderItem={(batch) => (
          <SoilBatchCard
            batch={batch}
            onPress={() => navigation.navigate("SoilBatch", { batchId: batch.id })}
          />
        )}
        empty={{
          icon: "shovel",
          title: "No soil batches",
          message: "Record a home mix, and Cloche tells you when it has cured."
        }}
        addAction={{ label: "Add a batch", onPress: sheet.open }}
      />
      {sheet.isOpen && <SoilBatchSheet onClose={sheet.close} />}
    </>
  );
}
