import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { toRecordOptions } from "@/components/controls/options";
import { useFeedback } from "@/components/feedback/useFeedback";
import { DateField } from "@/components/forms/DateField";
import { DateTimeField } from "@/components/forms/DateTimeField";
import { FieldRow } from "@/components/forms/Field";
import { FormScreen } from "@/components/forms/FormScreen";
import { MultiChoiceField } from "@/components/forms/MultiChoiceField";
import { NumberField } from "@/components/forms/NumberField";
import { SwitchField } from "@/components/forms/SwitchField";
import { TextField } from "@/components/forms/TextField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { Card } from "@/components/layout/Card";
import { isActive, isFinished } from "@/domain/plant";
import { harvestSchema } from "@/domain/validation/harvest";
import { useListPlantRecordsQuery } from "@/features/plants/queries";
import type { RouteProps } from "@/routes";
import { useToday } from "@/state/hooks";

import { useRecordHarvestMutation } from "../queries";

export function HarvestFormScreen({
  navigation,
  route
}: RouteProps<"HarvestForm">): ReactNode {
  const { projectId, plants: preselected } = route.params;
  const preselectedIds = preselected.map(({ id }) => id);
  const today = useToday();
  const { showMessage } = useFeedback();
  const { data: projectPlants = preselected } = useListPlantRecordsQuery(projectId);
  // When jarring plants that are already cut, living ones are not offered.
  const startsJarred = !preselected.every(isActive);
  const plants = projectPlants.filter(
    (plant) =>
      (startsJarred ? plant.stage === "drying" : !isFinished(plant)) ||
      preselectedIds.includes(plant.id)
  );
  const [recordHarvest] = useRecordHarvestMutation();

  const form = useSchemaForm(harvestSchema, {
    plantIds: preselectedIds,
    cutDate: today,
    wetWeightG: null,
    isJarred: startsJarred,
    dryWeightG: null,
    jarCount: 1,
    label: "",
    sealedAt: null
  });
  const { control } = form;
  const [plantIds, isJarred] = useWatch({ control, name: ["plantIds", "isJarred"] });
  const needsCut = plants.some((plant) => isActive(plant) && plantIds.includes(plant.id));

  return (
    <FormScreen
      overline="Cut, dry and jar"
      title="Harvest"
      form={form}
      onSave={recordHarvest}
      onSaved={() => {
        navigation.goBack();
        showMessage(`Now ${isJarred ? "curing" : "drying"} on the Harvest tab`);
      }}
    >
      <MultiChoiceField
        control={control}
        name="plantIds"
        label="Plants"
        options={toRecordOptions(plants)}
      />
      {needsCut && (
        <Card title="The cut">
          <FieldRow>
            <DateField control={control} name="cutDate" label="Cut on" />
            <NumberField
              control={control}
              name="wetWeightG"
              label="Wet weight"
              quantity="weight"
              hint="Optional, in total."
            />
          </FieldRow>
        </Card>
      )}
      <Card>
        <SwitchField
          control={control}
          name="isJarred"
          label="Dry and in jars"
          hint="Leave this off while it is still hanging."
        />
        {isJarred && (
          <>
            <FieldRow>
              <NumberField
                control={control}
                name="dryWeightG"
                label="Dry weight"
                quantity="weight"
              />
              <NumberField
                control={control}
                name="jarCount"
                label="Jars"
                quantity="itemCount"
                hint="Split evenly."
              />
            </FieldRow>
            <TextField
              control={control}
              name="label"
              label="Label"
              placeholder="The plant's or strain's name"
            />
            <DateTimeField control={control} name="sealedAt" label="Sealed" />
          </>
        )}
      </Card>
    </FormScreen>
  );
}
