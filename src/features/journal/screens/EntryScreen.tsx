import type { ReactNode } from "react";

import { FloatingButton } from "@/components/controls/FloatingButton";
import { IconButton } from "@/components/controls/IconButton";
import { QueryScreen } from "@/components/feedback/QueryView";
import { useFeedback } from "@/components/feedback/useFeedback";
import { Card } from "@/components/layout/Card";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Tile, Tiles } from "@/components/layout/Tiles";
import { Text } from "@/components/Text";
import { useDisclosure } from "@/components/useDisclosure";
import { formatDateTime } from "@/domain/dateText";
import { getEntryTitle, listEntryValues } from "@/domain/entryText";
import { describeMixItems, getMixTitle } from "@/domain/lab/mix";
import type { EntrySummary } from "@/domain/logEntry";
import { joinNames, joinParts } from "@/domain/text";
import { PhotosCard } from "@/features/vault/components/PhotosCard";
import { useStackNavigation, type RouteProps } from "@/routes";
import { useToday, useUnits } from "@/state/hooks";

import { QuickLogSheet } from "../components/QuickLogSheet";
import { useDeleteEntryMutation, useGetEntryQuery } from "../queries";

export function EntryScreen({ route }: RouteProps<"Entry">): ReactNode {
  const query = useGetEntryQuery(route.params.entryId);
  return (
    <QueryScreen title="Entry" query={query}>
      {(entry) => <EntryDetail entry={entry} />}
    </QueryScreen>
  );
}

function EntryDetail({ entry }: { entry: EntrySummary }): ReactNode {
  const navigation = useStackNavigation();
  const today = useToday();
  const editSheet = useDisclosure();
  const { confirmDeletion } = useFeedback();
  const [deleteEntry] = useDeleteEntryMutation();
  const units = useUnits();
  const values = listEntryValues(entry, units);

  function requestDeletion(): Promise<void> {
    return confirmDeletion({
      name: "this entry",
      message:
        "It is removed from the timeline of every plant it names, along with its photos.",
      deleteRecord: () => deleteEntry(entry.id),
      onDeleted: navigation.goBack
    });
  }

  return (
    <Screen
      overline={formatDateTime(entry.at, today)}
      title={getEntryTitle(entry)}
      actions={
        <>
          <IconButton
            icon="share-variant-outline"
            label="Make an update card"
            onPress={() =>
              navigation.navigate("Studio", {
                projectId: entry.projectId,
                entryId: entry.id
              })
            }
          />
          <IconButton
            icon="trash-can-outline"
            label="Delete entry"
            onPress={requestDeletion}
          />
        </>
      }
    >
      <ScrollBody>
        {values.length > 0 && (
          <Tiles>
            {values.map(({ key, ...figure }) => (
              <Tile key={key} {...figure} />
            ))}
          </Tiles>
        )}
        {entry.note !== "" && (
          <Card>
            <Text selectable>{entry.note}</Text>
          </Card>
        )}
        {entry.mix && (
          <Card
            overline="What went in"
            title={getMixTitle(entry.mix)}
            subtitle={joinParts(
              units.formatValue("volume", entry.mix.volumeL),
              entry.mix.waterName
            )}
          >
            <Text>{describeMixItems(entry.mix)}</Text>
          </Card>
        )}
        <Card title="Plants">
          <Text>{joinNames(entry.plantNames) || "Whole grow"}</Text>
        </Card>
        <PhotosCard
          photoIds={entry.photoIds}
          projectId={entry.projectId}
          owner={{ entryId: entry.id }}
        />
      </ScrollBody>
      <FloatingButton icon="pencil-outline" label="Edit" onPress={editSheet.open} />
      {editSheet.isOpen && (
        <QuickLogSheet
          projectId={entry.projectId}
          entry={entry}
          onClose={editSheet.close}
        />
      )}
    </Screen>
  );
}
