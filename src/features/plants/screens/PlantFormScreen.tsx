import type { ReactNode } from "react";

import { toOptions } from "@/components/controls/options";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { DateField } from "@/components/forms/DateField";
import { FieldRow } from "@/components/forms/Field";
import { FormScreen } from "@/components/forms/FormScreen";
import { NumberField } from "@/components/forms/NumberField";
import { SwitchField } from "@/components/forms/SwitchField";
import { TextField } from "@/components/forms/TextField";
import { USER_EDIT, useSchemaForm } from "@/components/forms/useSchemaForm";
import { Collapsible } from "@/components/layout/Collapsible";
import { createPlant, SEXES, STAGES } from "@/domain/plant";
import { getPlantProgress } from "@/domain/plantProgress";
import { alignFlowerStart, alignStage, applyPlantDates } from "@/domain/stageHistory";
import { createPlantSchema } from "@/domain/validation/plants";
import { StrainField } from "@/features/genetics/components/StrainField";
import type { RouteProps } from "@/routes";
import { useNewId, useToday } from "@/state/hooks";

import { useSavePlantsMutation } from "../queries";

export function PlantFormScreen({ route }: RouteProps<"PlantForm">): ReactNode {
  const today = useToday();
  const newId = useNewId();
  const isNew = !route.params.plant;
  const plant = route.params.plant ?? createPlant(newId, route.params.projectId);
  const initialStage = getPlantProgress(plant, today).stage;
  const [savePlants] = useSavePlantsMutation();
  const form = useSchemaForm(createPlantSchema(plant, today), {
    ...plant,
    stage: initialStage,
    count: 1
  });
  const { control, getValues, setValue } = form;

  return (
    <FormScreen
      title={isNew ? "Add plants" : "Edit plant"}
      form={form}
      onSave={({ count, stage, germDate, flowerStart, ...details }) =>
        savePlants({
          count,
          original: route.params.plant,
          edited: applyPlantDates(
            { ...plant, ...details },
            { stage, germDate, flowerStart },
            today
          )
        })
      }
    >
      <StrainField
        control={control}
        name="strainId"
        label="Strain"
        noneLabel="Unknown"
        onSelect={({ name }) => {
          if (getValues("name") === "") setValue("name", name, USER_EDIT);
        }}
      />
      <FieldRow>
        <TextField control={control} name="name" label="Name" />
        {isNew && (
          <NumberField
            control={control}
            name="count"
            label="How many"
            quantity="itemCount"
            hint="Several are numbered."
          />
        )}
      </FieldRow>
      <ChoiceField
        control={control}
        name="stage"
        label="Stage"
        options={toOptions(STAGES)}
        onSelect={() =>
          setValue("flowerStart", alignFlowerStart(getValues(), today), USER_EDIT)
        }
      />
      <FieldRow>
        <DateField control={control} name="germDate" label="Germinated" optional />
        <DateField
          control={control}
          name="flowerStart"
          label="Flowering start"
          optional
          allowsFuture
          onSelect={() => setValue("stage", alignStage(getValues(), today), USER_EDIT)}
        />
      </FieldRow>
      {plant.harvestDate !== null && (
        <NumberField
          control={control}
          name="wetWeightG"
          label="Wet weight"
          quantity="weight"
        />
      )}
      <Collapsible
        label="Sex, keeper and score"
        isInitiallyOpen={!isNew}
        hasError={"score" in form.formState.errors}
      >
        <ChoiceField
          control={control}
          name="sex"
          label="Sex"
          options={toOptions(SEXES)}
        />
        <SwitchField
          control={control}
          name="isKeeper"
          label="Keeper"
          hint="Worth growing again."
        />
        <NumberField control={control} name="score" label="Score" quantity="score" />
      </Collapsible>
    </FormScreen>
  );
}
