import type { ReactNode } from "react";

import { toOptions, toRecordOptions } from "@/components/controls/options";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { DateTimeField } from "@/components/forms/DateTimeField";
import { FormScreen } from "@/components/forms/FormScreen";
import { MultiChoiceField } from "@/components/forms/MultiChoiceField";
import { TextField } from "@/components/forms/TextField";
import { USER_EDIT, useSchemaForm } from "@/components/forms/useSchemaForm";
import { isFinished } from "@/domain/plant";
import { createProblem, PROBLEM_CATEGORIES, SEVERITIES } from "@/domain/problem";
import { problemSchema } from "@/domain/validation/journal";
import { useListPlantRecordsQuery } from "@/features/plants/queries";
import { PhotoField } from "@/features/vault/components/PhotoField";
import { usePhotoImport } from "@/features/vault/usePhotoImport";
import type { RouteProps } from "@/routes";
import { useDevice, useNewId } from "@/state/hooks";

import { useSaveProblemMutation } from "../queries";

const SEVERITY_OPTIONS = SEVERITIES.map((value) => ({ value, label: String(value) }));

export function ProblemFormScreen({ route }: RouteProps<"ProblemForm">): ReactNode {
  const { projectId, plantId } = route.params;
  const { clock } = useDevice();
  const newId = useNewId();
  const problem = route.params.problem ?? {
    ...createProblem(newId, projectId, clock.getNow()),
    plantIds: plantId ? [plantId] : []
  };
  const { data: plants = [] } = useListPlantRecordsQuery(projectId);
  const selectablePlants = plants.filter(
    (plant) => !isFinished(plant) || problem.plantIds.includes(plant.id)
  );
  const [saveProblem] = useSaveProblemMutation();
  const form = useSchemaForm(problemSchema, problem);
  const { control, getValues, setValue } = form;
  const photoImport = usePhotoImport((ids) =>
    setValue("photoIds", [...getValues("photoIds"), ...ids], USER_EDIT)
  );

  return (
    <FormScreen
      title={route.params.problem ? "Edit problem" : "New problem"}
      form={form}
      isSaveDisabled={photoImport.progress !== null}
      onSave={(values) =>
        saveProblem({ original: route.params.problem, edited: { ...problem, ...values } })
      }
    >
      <ChoiceField
        control={control}
        name="category"
        label="Category"
        options={toOptions(PROBLEM_CATEGORIES)}
      />
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="Fungus gnats"
      />
      <ChoiceField
        control={control}
        name="severity"
        label="Severity"
        hint="5 is the worst."
        options={SEVERITY_OPTIONS}
      />
      {selectablePlants.length > 0 && (
        <MultiChoiceField
          control={control}
          name="plantIds"
          label="Plants"
          options={toRecordOptions(selectablePlants)}
        />
      )}
      <PhotoField
        control={control}
        name="photoIds"
        label="Photos"
        photoImport={photoImport}
      />
      <TextField control={control} name="note" label="Note" multiline />
      <DateTimeField control={control} name="openedAt" label="First seen" />
    </FormScreen>
  );
}
