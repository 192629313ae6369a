import type { ReactNode } from "react";

import { LevelBar } from "@/components/charts/SegmentBar";
import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/feedback/Notice";
import { mapQuery } from "@/components/feedback/queryState";
import { QueryScreen } from "@/components/feedback/QueryView";
import { useFeedback } from "@/components/feedback/useFeedback";
import { Card } from "@/components/layout/Card";
import { ListRow } from "@/components/layout/ListRow";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Tile, Tiles } from "@/components/layout/Tiles";
import { RecordMenu } from "@/components/sheets/RecordMenu";
import { useDisclosure } from "@/components/useDisclosure";
import { formatDate } from "@/domain/dateText";
import {
  findHarvestConflict,
  getCrossName,
  getMaturity,
  getPollinationStatus,
  type PollinationSummary
} from "@/domain/genetics/pollination";
import { useStackNavigation, type RouteProps } from "@/routes";
import { useToday } from "@/state/hooks";

import { CollectSeedsSheet } from "../components/CollectSeedsSheet";
import { describePollinationStatus } from "../components/PollinationCard";
import { PollinationSheet } from "../components/PollinationSheet";
import {
  useDeletePollinationMutation,
  useListPollinationsQuery,
  useReopenPollinationMutation
} from "../queries";

export function PollinationScreen({ route }: RouteProps<"Pollination">): ReactNode {
  const query = mapQuery(useListPollinationsQuery(), (pollinations) =>
    pollinations.find(({ id }) => id === route.params.pollinationId)
  );
  return (
    <QueryScreen title="Pollination" query={query}>
      {(pollination) => <PollinationDetail pollination={pollination} />}
    </QueryScreen>
  );
}

function PollinationDetail({
  pollination
}: {
  pollination: PollinationSummary;
}): ReactNode {
  const navigation = useStackNavigation();
  const today = useToday();
  const editSheet = useDisclosure();
  const collectSheet = useDisclosure();
  const { runMutation } = useFeedback();
  const [reopenPollination] = useReopenPollinationMutation();
  const [deletePollination] = useDeletePollinationMutation();
  const { id, date, mother, seedCount } = pollination;
  const { endDate, fraction } = getMaturity(date, today);
  const status = describePollinationStatus(pollination, today);
  const harvestConflict =
    getPollinationStatus(pollination, today) === "pending" &&
    findHarvestConflict(date, mother, today);

  return (
    <Screen
      overline="Pollination"
      title={getCrossName(pollination)}
      actions={
        <RecordMenu
          noun="pollination"
          onEdit={editSheet.open}
          actions={[
            seedCount !== null && {
              icon: "undo",
              label: "Mark as not collected",
              onPress: () => runMutation(reopenPollination(id))
            }
          ]}
          deletion={{
            name: "this pollination",
            message: "Its reminder is cancelled. The stash stays as it is.",
            deleteRecord: () => deletePollination(id)
          }}
        />
      }
    >
      <ScrollBody>
        <Card highlighted title={status}>
          <LevelBar label={`Ripening: ${status}`} fraction={fraction} />
          <Tiles>
            <Tile label="Pollinated" value={formatDate(date, today)} />
            <Tile label="Ripe" value={formatDate(endDate, today)} />
            {seedCount !== null && <Tile label="Seeds" value={String(seedCount)} />}
          </Tiles>
          {seedCount === null && <Button label="Collected" onPress={collectSheet.open} />}
        </Card>
        {harvestConflict ? <Notice tone="caution" message={harvestConflict} /> : null}
        <Card title="Parents">
          <ListRow
            icon="sprout"
            title={pollination.motherName}
            subtitle="Mother plant"
            onPress={
              mother
                ? () => navigation.navigate("Plant", { plantId: mother.id })
                : undefined
            }
          />
          <ListRow
            icon="flower-pollen-outline"
            title={pollination.fatherName}
            subtitle="Pollen"
            onPress={() =>
              navigation.navigate("Strain", { strainId: pollination.fatherId })
            }
          />
        </Card>
      </ScrollBody>
      {editSheet.isOpen && (
        <PollinationSheet record={pollination} onClose={editSheet.close} />
      )}
      {collectSheet.isOpen && (
        <CollectSeedsSheet pollination={pollination} onClose={collectSheet.close} />
      )}
    </Screen>
  );
}
