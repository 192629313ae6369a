import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { toOptions } from "@/components/controls/options";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { DateField } from "@/components/forms/DateField";
import { FieldRow } from "@/components/forms/Field";
import { FormScreen } from "@/components/forms/FormScreen";
import { NumberField } from "@/components/forms/NumberField";
import { SwitchField } from "@/components/forms/SwitchField";
import { TextField } from "@/components/forms/TextField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { createProject, ENVIRONMENTS, recordLightChange } from "@/domain/project";
import { projectSchema } from "@/domain/validation/grows";
import type { RouteProps } from "@/routes";
import { useNewId, useToday } from "@/state/hooks";

import { LatitudeField } from "../components/LatitudeField";
import { useSaveProjectMutation } from "../queries";

export function ProjectFormScreen({
  navigation,
  route
}: RouteProps<"ProjectForm">): ReactNode {
  const today = useToday();
  const newId = useNewId();
  const isNew = !route.params.project;
  const project = route.params.project ?? createProject(newId, today);
  const [saveProject] = useSaveProjectMutation();
  const form = useSchemaForm(projectSchema, { ...project, lightChangeDate: today });
  const { control } = form;
  const [environment, lightHours] = useWatch({
    control,
    name: ["environment", "lightHours"]
  });
  const hasLightChange =
    !isNew && project.lightHours !== null && lightHours !== project.lightHours;

  return (
    <FormScreen
      title={isNew ? "New grow" : "Edit grow"}
      form={form}
      onSave={({ lightChangeDate, ...values }) =>
        saveProject({
          original: route.params.project,
          edited: {
            ...project,
            ...values,
            lightChanges: isNew
              ? []
              : recordLightChange(project, values.lightHours, lightChangeDate)
          }
        })
      }
      onSaved={
        isNew ? () => navigation.replace("Project", { projectId: project.id }) : undefined
      }
    >
      <TextField control={control} name="name" label="Name" placeholder="Flower tent" />
      <ChoiceField
        control={control}
        name="environment"
        label="Where"
        options={toOptions(ENVIRONMENTS)}
      />
      {environment === "indoor" ? (
        <FieldRow>
          <NumberField
            control={control}
            name="lightHours"
            label="Light hours"
            quantity="lightHours"
          />
          {hasLightChange && (
            <DateField control={control} name="lightChangeDate" label="Changed on" />
          )}
        </FieldRow>
      ) : (
        <LatitudeField form={form} />
      )}
      <DateField control={control} name="startDate" label="Start date" allowsFuture />
      <SwitchField
        control={control}
        name="perpetual"
        label="Perpetual"
        hint="Plants start and finish on their own dates."
      />
    </FormScreen>
  );
}
