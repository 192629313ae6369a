import { memo, type ReactNode } from "react";
import type { z } from "zod";

import { FieldRow } from "@/components/forms/Field";
import { NumberField } from "@/components/forms/NumberField";
import { RecordField } from "@/components/forms/RecordField";
import { SwitchField } from "@/components/forms/SwitchField";
import type { SchemaForm } from "@/components/forms/useSchemaForm";
import { getRecipeValues, type MixerValues } from "@/domain/lab/mixer";
import { PURE_WATER } from "@/domain/lab/waterProfile";
import type { mixerSchema } from "@/domain/validation/lab";

import type { Lab } from "../queries";
import { RecipeSheet } from "./RecipeSheet";
import { WaterProfileSheet } from "./WaterProfileSheet";

export type MixerForm = SchemaForm<MixerValues, z.output<typeof mixerSchema>>;

interface Props {
  form: MixerForm;
  lab: Lab;
  isTopUp: boolean;
}

export const MixerSettings = memo(function MixerSettings({
  form,
  lab,
  isTopUp
}: Props): ReactNode {
  const { control, getValues, reset } = form;
  return (
    <>
      <FieldRow compact>
        <RecordField
          control={control}
          name="recipeId"
          label="Recipe"
          noun="recipe"
          noneLabel="Own mix"
          records={lab.recipes}
          EditorSheet={RecipeSheet}
          onSelect={(recipe) => reset({ ...getValues(), ...getRecipeValues(recipe) })}
        />
        <RecordField
          control={control}
          name="waterProfileId"
          label="Water"
          noun="water profile"
          noneLabel={PURE_WATER.name}
          records={lab.waterProfiles}
          EditorSheet={WaterProfileSheet}
        />
      </FieldRow>
      {isTopUp ? (
        <FieldRow compact key="topUp">
          <NumberField
            control={control}
            name="currentVolumeL"
            label="Volume now"
            quantity="volume"
          />
          <NumberField control={control} name="currentEc" label="EC now" quantity="ec" />
          <NumberField
            control={control}
            name="finalVolumeL"
            label="Volume wanted"
            quantity="volume"
          />
          <NumberField control={control} name="finalEc" label="EC wanted" quantity="ec" />
        </FieldRow>
      ) : (
        <FieldRow compact key="batch">
          <NumberField
            control={control}
            name="volumeL"
            label="Volume"
            quantity="volume"
          />
          <NumberField
            control={control}
            name="targetEc"
            label="Target EC"
            quantity="ec"
          />
        </FieldRow>
      )}
      <SwitchField control={control} name="isTopUp" label="Top up a reservoir" />
    </>
  );
});
