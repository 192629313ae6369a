import { useState, type ReactNode } from "react";

import { DateField } from "@/components/forms/DateField";
import { FormSheet } from "@/components/forms/FormSheet";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { Card } from "@/components/layout/Card";
import { ListRow } from "@/components/layout/ListRow";
import { Stack } from "@/components/layout/Stack";
import { formatDate } from "@/domain/dateText";
import { isFinished, STAGES, type Plant, type StageChange } from "@/domain/plant";
import { listStagePeriods } from "@/domain/plantProgress";
import { formatCount, joinParts } from "@/domain/text";
import { createStageChangeSchema } from "@/domain/validation/plants";
import { useToday } from "@/state/hooks";

import { useReplaceStageHistoryMutation } from "../queries";

export function StageHistory({ plant }: { plant: Plant }): ReactNode {
  const today = useToday();
  const [editedIndex, setEditedIndex] = useState(-1);
  const editedChange = plant.stageChanges[editedIndex];

  return (
    <Card title="Stage history">
      <Stack gap={0}>
        {listStagePeriods(plant, today).map((period, index) => (
          <ListRow
            key={index}
            title={STAGES[period.stage]}
            subtitle={joinParts(
              formatDate(period.date, today),
              !isFinished(period) &&
                (period.date > today ? "planned" : formatCount(period.dayCount, "day"))
            )}
            onPress={() => setEditedIndex(index)}
          />
        ))}
      </Stack>
      {editedChange && (
        <StageDateSheet
          plant={plant}
          change={editedChange}
          onClose={() => setEditedIndex(-1)}
        />
      )}
    </Card>
  );
}

interface SheetProps {
  plant: Plant;
  change: StageChange;
  onClose: () => void;
}

function StageDateSheet({
  plant: { id, stageChanges },
  change,
  onClose
}: SheetProps): ReactNode {
  const [replaceHistory] = useReplaceStageHistoryMutation();
  const form = useSchemaForm(createStageChangeSchema(useToday()), {
    ...change,
    plantIds: [id]
  });
  const otherChanges = stageChanges.filter((other) => other !== change);

  return (
    <FormSheet
      title={STAGES[change.stage]}
      form={form}
      onSave={({ date }) =>
        replaceHistory({
          id,
          stageChanges: stageChanges.map((other) =>
            other === change ? { ...change, date } : other
          )
        })
      }
      deletion={
        otherChanges.length > 0
          ? {
              name: "this stage change",
              message: "The plant's timers follow the changes that remain.",
              deleteRecord: () => replaceHistory({ id, stageChanges: otherChanges })
            }
          : undefined
      }
      onClose={onClose}
    >
      <DateField control={form.control} name="date" label="From" allowsFuture />
    </FormSheet>
  );
}
