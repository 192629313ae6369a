import type { ReactNode } from "react";

import { useFeedback, type PendingMutation } from "@/components/feedback/useFeedback";
import { DateField } from "@/components/forms/DateField";
import { FieldRow } from "@/components/forms/Field";
import { FormSheet } from "@/components/forms/FormSheet";
import { NumberField } from "@/components/forms/NumberField";
import { TextField } from "@/components/forms/TextField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { formatCount } from "@/domain/text";
import { propagationSchema } from "@/domain/validation/genetics";
import { ProjectField } from "@/features/grows/components/ProjectField";
import type { Propagation } from "@/services/genetics/propagation";
import { useToday } from "@/state/hooks";

interface Props {
  title: string;
  sourceId: string;
  name: string;
  projectId?: string;
  onSave: (propagation: Propagation) => PendingMutation;
  onClose: () => void;
}

/** Creates numbered plants from seeds or cuttings. */
export function PropagationSheet({
  title,
  sourceId,
  name,
  projectId,
  onSave,
  onClose
}: Props): ReactNode {
  const { showMessage } = useFeedback();
  const form = useSchemaForm(propagationSchema, {
    name,
    count: 1,
    projectId: projectId ?? null,
    date: useToday()
  });
  const { control } = form;

  return (
    <FormSheet
      title={title}
      form={form}
      onSave={(values) => onSave({ ...values, sourceId })}
      onSaved={(_result, { count }) =>
        showMessage(`${formatCount(count, "plant")} added`)
      }
      onClose={onClose}
    >
      <FieldRow>
        <TextField control={control} name="name" label="Name" />
        <NumberField
          control={control}
          name="count"
          label="How many"
          quantity="itemCount"
        />
      </FieldRow>
      <FieldRow>
        <ProjectField control={control} name="projectId" label="Grow" />
        <DateField control={control} name="date" label="Date" />
      </FieldRow>
    </FormSheet>
  );
}
