import type { ReactNode } from "react";

import { Badge } from "@/components/Badge";
import { LevelBar } from "@/components/charts/SegmentBar";
import { useFeedback } from "@/components/feedback/useFeedback";
import { useRecordEditor } from "@/components/forms/useRecordEditor";
import { RecordList } from "@/components/layout/RecordList";
import { MenuCard } from "@/components/sheets/ActionMenu";
import { Caption } from "@/components/Text";
import { formatAmount, formatNpk, type Nutrient } from "@/domain/lab/nutrient";
import { describeRunOut, type ShelfItem } from "@/domain/lab/stock";
import { joinParts } from "@/domain/text";
import { useToday } from "@/state/hooks";

import { useSetNutrientLevelMutation, type Lab } from "../queries";
import { NutrientSheet } from "./NutrientSheet";

const LOW_LEVEL_FRACTION = 0.15;

export function ShelfSection({ lab }: { lab: Lab }): ReactNode {
  const editor = useRecordEditor<Nutrient>();
  return (
    <>
      <RecordList
        items={lab.nutrients}
        renderItem={(nutrient) => (
          <NutrientCard nutrient={nutrient} onEdit={() => editor.openRecord(nutrient)} />
        )}
        empty={{
          icon: "bottle-tonic-outline",
          title: "The shelf is empty",
          message:
            "Add your bottles and salts. Each mix then lowers their levels for you."
        }}
        addAction={{ label: "Add a product", onPress: editor.openNew }}
      />
      {editor.sheetProps && <NutrientSheet {...editor.sheetProps} />}
    </>
  );
}

function NutrientCard({
  nutrient,
  onEdit
}: {
  nutrient: ShelfItem;
  onEdit: () => void;
}): ReactNode {
  const today = useToday();
  const { runMutation, showMessage } = useFeedback();
  const [setLevel] = useSetNutrientLevelMutation();
  const { id, name, form, remainingMl, bottleMl } = nutrient;
  const levelText = `${formatAmount(remainingMl, form)} of ${formatAmount(bottleMl, form)} left`;
  const isLow = remainingMl / bottleMl <= LOW_LEVEL_FRACTION;

  return (
    <MenuCard
      title={name}
      subtitle={joinParts(
        formatNpk(nutrient),
        nutrient.ecPerMlPerL === null && "strength unknown"
      )}
      trailing={
        isLow && <Badge tone="caution" label={remainingMl === 0 ? "Empty" : "Low"} />
      }
      actions={[
        { icon: "pencil-outline", label: "Edit or set the level", onPress: onEdit },
        remainingMl < bottleMl && {
          icon: "bottle-tonic-plus-outline",
          label: "Refill",
          onPress: () =>
            runMutation(setLevel({ id, remainingMl: bottleMl }), () =>
              showMessage(`${name} refilled`, () => setLevel(nutrient))
            )
        }
      ]}
    >
      <LevelBar
        label={levelText}
        fraction={remainingMl / bottleMl}
        tone={isLow ? "caution" : "accent"}
      />
      <Caption>{joinParts(levelText, describeRunOut(nutrient, today))}</Caption>
    </MenuCard>
  );
}
