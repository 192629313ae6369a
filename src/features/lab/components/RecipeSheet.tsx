import type { ReactNode } from "react";

import { QueryView } from "@/components/feedback/QueryView";
import { FieldRow } from "@/components/forms/Field";
import { FormSheet } from "@/components/forms/FormSheet";
import { NumberField } from "@/components/forms/NumberField";
import { TextField } from "@/components/forms/TextField";
import type { RecordSheetProps } from "@/components/forms/useRecordEditor";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import type { Recipe } from "@/domain/lab/recipe";
import { recipeSchema } from "@/domain/validation/lab";
import { useNewId, useToday } from "@/state/hooks";

import {
  useDeleteRecipeMutation,
  useGetLabQuery,
  useSaveRecipeMutation
} from "../queries";
import { DoseList } from "./DoseList";

export function RecipeSheet({
  record,
  template,
  onSaved,
  onClose
}: RecordSheetProps<Recipe>): ReactNode {
  const id = useNewId();
  const labQuery = useGetLabQuery(useToday());
  const [saveRecipe] = useSaveRecipeMutation();
  const [deleteRecipe] = useDeleteRecipeMutation();
  const form = useSchemaForm(
    recipeSchema,
    record ?? { name: "", targetEc: null, items: [], ...template, id }
  );
  const { control } = form;

  return (
    <FormSheet
      title={record ? "Edit recipe" : "New recipe"}
      form={form}
      onSave={saveRecipe}
      onSaved={(_result, values) => onSaved?.(values)}
      onClose={onClose}
      deletion={
        record && {
          name: record.name,
          message: "Mixes made from it stay in the history.",
          deleteRecord: () => deleteRecipe(record.id)
        }
      }
    >
      <FieldRow>
        <TextField control={control} name="name" label="Name" placeholder="Early bloom" />
        <NumberField control={control} name="targetEc" label="Target EC" quantity="ec" />
      </FieldRow>
      <QueryView query={labQuery}>
        {({ nutrients }) => <DoseList control={control} nutrients={nutrients} />}
      </QueryView>
    </FormSheet>
  );
}
