import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { FormSheet } from "@/components/forms/FormSheet";
import { NumberField } from "@/components/forms/NumberField";
import { SwitchField } from "@/components/forms/SwitchField";
import { TextField } from "@/components/forms/TextField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { getCrossName, type PollinationSummary } from "@/domain/genetics/pollination";
import { seedCollectionSchema } from "@/domain/validation/genetics";

import { useCollectSeedsMutation } from "../queries";

export function CollectSeedsSheet({
  pollination,
  onClose
}: {
  pollination: PollinationSummary;
  onClose: () => void;
}): ReactNode {
  const [collectSeeds] = useCollectSeedsMutation();
  const strainName = getCrossName({
    ...pollination,
    motherName: pollination.mother?.strain?.name ?? pollination.motherName
  });
  const form = useSchemaForm(seedCollectionSchema, {
    seedCount: null,
    createsStrain: true,
    strainName,
    storage: ""
  });
  const { control } = form;
  const createsStrain = useWatch({ control, name: "createsStrain" });

  return (
    <FormSheet
      title="Seeds collected"
      form={form}
      onSave={(values) => collectSeeds({ ...values, pollination })}
      onClose={onClose}
    >
      <NumberField
        control={control}
        name="seedCount"
        label="How many"
        quantity="seedCount"
      />
      <SwitchField
        control={control}
        name="createsStrain"
        label="Add to the library and stash"
        hint="Creates the strain, with both parents, and its seed lot."
      />
      {createsStrain && (
        <>
          <TextField control={control} name="strainName" label="Strain name" />
          <TextField control={control} name="storage" label="Stored in" />
        </>
      )}
    </FormSheet>
  );
}
