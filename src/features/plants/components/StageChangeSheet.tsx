import type { ReactNode } from "react";

import { toOptions, toRecordOptions } from "@/components/controls/options";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { DateField } from "@/components/forms/DateField";
import { FieldRow } from "@/components/forms/Field";
import { FormSheet } from "@/components/forms/FormSheet";
import { MultiChoiceField } from "@/components/forms/MultiChoiceField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { STAGES, type Plant, type Stage } from "@/domain/plant";
import { getPlantProgress } from "@/domain/plantProgress";
import { createStageChangeSchema } from "@/domain/validation/plants";
import { ProjectField } from "@/features/grows/components/ProjectField";
import { useToday } from "@/state/hooks";

import { useChangeStagesMutation } from "../queries";

const SUGGESTED_NEXT_STAGE: Record<Stage, Stage> = {
  seedling: "veg",
  veg: "flower",
  flower: "drying",
  drying: "done",
  done: "veg",
  dead: "veg"
};

interface Props {
  plants: Plant[];
  preselected: Plant[];
  onClose: () => void;
}

export function StageChangeSheet({ plants, preselected, onClose }: Props): ReactNode {
  const today = useToday();
  const [changeStages] = useChangeStagesMutation();
  const [firstPlant] = plants;
  const form = useSchemaForm(createStageChangeSchema(today), {
    plantIds: preselected.map(({ id }) => id),
    stage: firstPlant
      ? SUGGESTED_NEXT_STAGE[getPlantProgress(firstPlant, today).stage]
      : "veg",
    date: today,
    moveToProjectId: null
  });
  const { control } = form;

  return (
    <FormSheet title="Change stage" form={form} onSave={changeStages} onClose={onClose}>
      {(plants.length > 1 || preselected.length === 0) && (
        <MultiChoiceField
          control={control}
          name="plantIds"
          label="Plants"
          options={toRecordOptions(plants)}
        />
      )}
      <ChoiceField
        control={control}
        name="stage"
        label="New stage"
        options={toOptions(STAGES)}
      />
      <FieldRow>
        <DateField control={control} name="date" label="From" allowsFuture />
        <ProjectField
          control={control}
          name="moveToProjectId"
          label="Move to"
          noneLabel="Stay here"
        />
      </FieldRow>
    </FormSheet>
  );
}
