import type { ReactNode } from "react";

import { DateField } from "@/components/forms/DateField";
import { FormSheet } from "@/components/forms/FormSheet";
import { RecordField } from "@/components/forms/RecordField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import type { Plant } from "@/domain/plant";
import type { Project } from "@/domain/project";
import { scheduleAssignmentSchema } from "@/domain/validation/lab";
import { useToday } from "@/state/hooks";

import {
  useAssignScheduleMutation,
  useGetFeedPlansQuery,
  type ScheduleOwner
} from "../queries";
import { ScheduleSheet } from "./ScheduleSheet";

interface Props {
  kind: ScheduleOwner["kind"];
  owner: Project | Plant;
  onClose: () => void;
}

export function ScheduleAssignmentSheet({
  kind,
  owner: { id, scheduleId, scheduleStart },
  onClose
}: Props): ReactNode {
  const today = useToday();
  const { data: feedPlans } = useGetFeedPlansQuery();
  const [assignSchedule] = useAssignScheduleMutation();
  const form = useSchemaForm(scheduleAssignmentSchema, {
    scheduleId,
    scheduleStart: scheduleStart ?? today
  });

  return (
    <FormSheet
      title="Feeding schedule"
      form={form}
      onSave={(values) => assignSchedule({ kind, id, ...values })}
      onClose={onClose}
    >
      <RecordField
        control={form.control}
        name="scheduleId"
        label="Schedule"
        noun="schedule"
        noneLabel={kind === "plants" ? "Same as the grow" : "None"}
        records={feedPlans?.schedules ?? []}
        EditorSheet={ScheduleSheet}
      />
      <DateField
        control={form.control}
        name="scheduleStart"
        label="From"
        allowsFuture
        hint="Steps tied to a stage start on each plant's own date."
      />
    </FormSheet>
  );
}
