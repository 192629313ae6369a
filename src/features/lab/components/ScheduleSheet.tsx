import type { ReactNode } from "react";
import { useFieldArray } from "react-hook-form";

import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { FieldRow } from "@/components/forms/Field";
import { FormSheet } from "@/components/forms/FormSheet";
import { NumberField } from "@/components/forms/NumberField";
import { RecordField } from "@/components/forms/RecordField";
import { TextField } from "@/components/forms/TextField";
import type { RecordSheetProps } from "@/components/forms/useRecordEditor";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { Card } from "@/components/layout/Card";
import { Row } from "@/components/layout/Stack";
import { Caption } from "@/components/Text";
import type { Schedule } from "@/domain/lab/schedule";
import { ACTIVE_STAGES } from "@/domain/plant";
import { scheduleSchema } from "@/domain/validation/lab";
import { useNewId } from "@/state/hooks";

import {
  useDeleteScheduleMutation,
  useGetFeedPlansQuery,
  useSaveScheduleMutation
} from "../queries";
import { RecipeSheet } from "./RecipeSheet";

const NEW_STEP = { label: "", weeks: 1, recipeId: null, stage: null };
const STAGE_OPTIONS = ACTIVE_STAGES.map((stage) => ({
  value: stage,
  label: `With ${stage}`
}));

export function ScheduleSheet({
  record,
  template,
  onSaved,
  onClose
}: RecordSheetProps<Schedule>): ReactNode {
  const id = useNewId();
  const { data: feedPlans } = useGetFeedPlansQuery();
  const [saveSchedule] = useSaveScheduleMutation();
  const [deleteSchedule] = useDeleteScheduleMutation();
  const form = useSchemaForm(
    scheduleSchema,
    record ?? { name: "", steps: [NEW_STEP], ...template, id }
  );
  const { control } = form;
  const { fields, append, remove, swap } = useFieldArray({ control, name: "steps" });

  return (
    <FormSheet
      title={record ? "Edit schedule" : "New schedule"}
      form={form}
      onSave={saveSchedule}
      onSaved={(_result, values) => onSaved?.(values)}
      onClose={onClose}
      deletion={
        record && {
          name: record.name,
          message: "Grows and plants that follow it stop following it. Its recipes stay.",
          deleteRecord: () => deleteSchedule(record.id)
        }
      }
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Coco, full cycle"
      />
      {fields.map((step, index) => (
        <Card
          key={step.id}
          title={`Step ${index + 1}`}
          trailing={
            <Row gap={0}>
              {index > 0 && (
                <IconButton
                  icon="arrow-up"
                  label={`Move step ${index + 1} up`}
                  onPress={() => swap(index, index - 1)}
                />
              )}
              {fields.length > 1 && (
                <IconButton
                  icon="trash-can-outline"
                  label={`Remove step ${index + 1}`}
                  onPress={() => remove(index)}
                />
              )}
            </Row>
          }
        >
          <RecordField
            control={control}
            name={`steps.${index}.recipeId`}
            label="Recipe"
            noun="recipe"
            records={feedPlans?.recipes ?? []}
            EditorSheet={RecipeSheet}
          />
          <ChoiceField
            control={control}
            name={`steps.${index}.stage`}
            label="Starts"
            options={[
              {
                value: null,
                label: index === 0 ? "At the start" : `After step ${index}`
              },
              ...STAGE_OPTIONS
            ]}
          />
          <FieldRow>
            <NumberField
              control={control}
              name={`steps.${index}.weeks`}
              label="Lasts"
              quantity="weeks"
            />
            <TextField
              control={control}
              name={`steps.${index}.label`}
              label="Label"
              placeholder="Optional"
            />
          </FieldRow>
        </Card>
      ))}
      <Button
        variant="outlined"
        icon="plus"
        label="Add a step"
        onPress={() => append(NEW_STEP, { shouldFocus: false })}
      />
      <Caption>
        A step carries on until the next one starts, and the last step holds.
      </Caption>
    </FormSheet>
  );
}
