import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { toOptions, toRecordOptions } from "@/components/controls/options";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { DateField } from "@/components/forms/DateField";
import { FieldRow } from "@/components/forms/Field";
import { FormSheet } from "@/components/forms/FormSheet";
import { NumberField } from "@/components/forms/NumberField";
import { PickerField } from "@/components/forms/PickerField";
import { TextField } from "@/components/forms/TextField";
import type { RecordSheetProps } from "@/components/forms/useRecordEditor";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { isFinished } from "@/domain/plant";
import { TASK_KINDS, type Task } from "@/domain/task";
import { taskSchema } from "@/domain/validation/care";
import { useListPlantRecordsQuery } from "@/features/plants/queries";
import { useNewId, useToday } from "@/state/hooks";

import { useSaveTaskMutation } from "../queries";

export function TaskSheet({
  projectId,
  record,
  template,
  onClose
}: RecordSheetProps<Task> & { projectId: string }): ReactNode {
  const id = useNewId();
  const today = useToday();
  const task: Task = record ?? {
    id,
    projectId,
    plantId: null,
    kind: "task",
    title: "",
    dueDate: today,
    repeatDays: null,
    snooze: null,
    ...template
  };
  const { data: plants = [] } = useListPlantRecordsQuery(projectId);
  const [saveTask] = useSaveTaskMutation();
  const form = useSchemaForm(taskSchema, task);
  const { control } = form;
  const isWatering = useWatch({ control, name: "kind" }) === "watering";

  return (
    <FormSheet
      title={record ? "Edit task" : "New task"}
      form={form}
      onSave={(values) =>
        saveTask({
          ...task,
          ...values,
          projectId: values.plantId ? null : projectId
        })
      }
      onClose={onClose}
    >
      <ChoiceField
        control={control}
        name="kind"
        label="Kind"
        options={toOptions(TASK_KINDS)}
        hint={
          isWatering
            ? "Counts from the last watering you log. Until there is one, it is due on the date below."
            : undefined
        }
      />
      {!isWatering && (
        <TextField
          control={control}
          name="title"
          label="Title"
          placeholder="Check for pests"
        />
      )}
      <PickerField
        control={control}
        name="plantId"
        label="For"
        noneLabel="The whole grow"
        options={toRecordOptions(
          plants.filter((plant) => !isFinished(plant) || plant.id === task.plantId)
        )}
      />
      <FieldRow>
        <DateField control={control} name="dueDate" label="Due" allowsFuture />
        <NumberField
          control={control}
          name="repeatDays"
          label="Repeat every"
          quantity="days"
        />
      </FieldRow>
    </FormSheet>
  );
}
