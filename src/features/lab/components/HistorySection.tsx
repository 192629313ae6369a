import { useState, type ReactElement, type ReactNode } from "react";

import { Badge } from "@/components/Badge";
import { EmptyState } from "@/components/feedback/EmptyState";
import { QueryView } from "@/components/feedback/QueryView";
import { useFeedback } from "@/components/feedback/useFeedback";
import { useRecordEditor } from "@/components/forms/useRecordEditor";
import { ListBody } from "@/components/layout/ListBody";
import { MenuCard } from "@/components/sheets/ActionMenu";
import { Text } from "@/components/Text";
import { formatDateTime } from "@/domain/dateText";
import {
  describeMixItems,
  getMixTitle,
  listUnknownStrengths,
  type Mix
} from "@/domain/lab/mix";
import { getMixValues } from "@/domain/lab/mixer";
import type { Recipe } from "@/domain/lab/recipe";
import { capitalizeText, joinParts } from "@/domain/text";
import { useStackNavigation } from "@/routes";
import { useToday, useUnits } from "@/state/hooks";

import { useListMixesInfiniteQuery, useUndoMixMutation } from "../queries";
import { MixLogFlow } from "./MixLogFlow";
import { RecipeSheet } from "./RecipeSheet";

export function HistorySection(): ReactNode {
  const navigation = useStackNavigation();
  const today = useToday();
  const units = useUnits();
  const query = useListMixesInfiniteQuery();
  const { requestConfirmation, runMutation, showMessage } = useFeedback();
  const [undoMix] = useUndoMixMutation();
  const recipeEditor = useRecordEditor<Recipe>();
  const [loggedMix, setLoggedMix] = useState<Mix | null>(null);

  async function requestUndo(mix: Mix): Promise<void> {
    const message = `${describeMixItems(mix)} go back on the shelf. A journal entry made from it keeps its readings.`;
    if (
      await requestConfirmation({
        title: "Undo this mix?",
        message,
        confirmLabel: "Undo mix",
        destructive: true
      })
    )
      await runMutation(undoMix(mix.id));
  }

  function renderMix(mix: Mix): ReactElement {
    const isEcIncomplete =
      mix.measuredEc === null && listUnknownStrengths(mix).length > 0;
    return (
      <MenuCard
        title={getMixTitle(mix)}
        subtitle={joinParts(
          capitalizeText(formatDateTime(mix.at, today)),
          units.formatValue("volume", mix.volumeL),
          mix.measuredPh !== null && `pH ${mix.measuredPh}`
        )}
        trailing={
          <Badge
            tone="accent"
            label={
              isEcIncomplete
                ? "EC incomplete"
                : units.formatValue("ec", mix.measuredEc ?? mix.computedEc)
            }
          />
        }
        actions={[
          {
            icon: "flask-outline",
            label: "Mix again",
            onPress: () => navigation.navigate("Mixer", { preset: getMixValues(mix) })
          },
          {
            icon: "notebook-edit-outline",
            label: "Add readings or log it",
            onPress: () => setLoggedMix(mix)
          },
          {
            icon: "book-plus-outline",
            label: "Save as a recipe",
            onPress: () =>
              recipeEditor.openNew({ items: mix.items, targetEc: mix.targetEc })
          },
          {
            icon: "undo",
            label: "Undo mix",
            destructive: true,
            onPress: () => requestUndo(mix)
          }
        ]}
      >
        <Text>{describeMixItems(mix)}</Text>
      </MenuCard>
    );
  }

  return (
    <>
      <QueryView query={query}>
        {({ pages }) => (
          <ListBody
            items={pages.flat()}
            renderItem={renderMix}
            onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
            empty={
              <EmptyState
                icon="history"
                title="No mixes yet"
                message="Each mix you apply in the Mixer is kept here, to repeat or undo."
              />
            }
          />
        )}
      </QueryView>
      {recipeEditor.sheetProps && (
        <RecipeSheet
          {...recipeEditor.sheetProps}
          onSaved={() => showMessage("Recipe saved")}
        />
      )}
      {loggedMix && (
        <MixLogFlow
          title={getMixTitle(loggedMix)}
          mix={loggedMix}
          onClose={() => setLoggedMix(null)}
        />
      )}
    </>
  );
}
