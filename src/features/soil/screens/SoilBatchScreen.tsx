import type { ReactNode } from "react";

import { ChipGroup } from "@/components/controls/ChipGroup";
import { toRecordOptions } from "@/components/controls/options";
import { mapQuery } from "@/components/feedback/queryState";
import { QueryScreen } from "@/components/feedback/QueryView";
import { useFeedback } from "@/components/feedback/useFeedback";
import { Card } from "@/components/layout/Card";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { RecordMenu } from "@/components/sheets/RecordMenu";
import { Text } from "@/components/Text";
import { useDisclosure } from "@/components/useDisclosure";
import { assignBatch, type SoilBatch } from "@/domain/soilBatch";
import { useListProjectsQuery } from "@/features/grows/queries";
import type { RouteProps } from "@/routes";

import { SoilBatchCard } from "../components/SoilBatchCard";
import { SoilBatchSheet } from "../components/SoilBatchSheet";
import {
  useDeleteSoilBatchMutation,
  useListSoilBatchesQuery,
  useSaveSoilBatchMutation
} from "../queries";

export function SoilBatchScreen({ route }: RouteProps<"SoilBatch">): ReactNode {
  const query = mapQuery(useListSoilBatchesQuery(), (batches) =>
    batches.find(({ id }) => id === route.params.batchId)
  );
  return (
    <QueryScreen title="Soil batch" query={query}>
      {(batch) => <SoilBatchDetail batch={batch} />}
    </QueryScreen>
  );
}

function SoilBatchDetail({ batch }: { batch: SoilBatch }): ReactNode {
  const editSheet = useDisclosure();
  const { runMutation } = useFeedback();
  const { data: projects = [] } = useListProjectsQuery();
  const [saveBatch] = useSaveSoilBatchMutation();
  const [deleteBatch] = useDeleteSoilBatchMutation();
  const projectOptions = toRecordOptions(
    projects.filter(({ id, archived }) => !archived || id === batch.usedInProjectId)
  );

  return (
    <Screen
      title="Soil batch"
      actions={
        <RecordMenu
          noun="batch"
          onEdit={editSheet.open}
          deletion={{
            name: batch.name,
            message: "Its recipe and reminder go with it.",
            deleteRecord: () => deleteBatch(batch.id)
          }}
        />
      }
    >
      <ScrollBody>
        <SoilBatchCard batch={batch} />
        <Card title="Used in">
          <ChipGroup
            label="Used in"
            options={[{ value: null, label: "Not used yet" }, ...projectOptions]}
            value={batch.usedInProjectId}
            onChange={(projectId) =>
              runMutation(saveBatch(assignBatch(batch, projectId)))
            }
          />
        </Card>
        {batch.recipe !== "" && (
          <Card title="Recipe">
            <Text selectable>{batch.recipe}</Text>
          </Card>
        )}
      </ScrollBody>
      {editSheet.isOpen && <SoilBatchSheet record={batch} onClose={editSheet.close} />}
    </Screen>
  );
}
