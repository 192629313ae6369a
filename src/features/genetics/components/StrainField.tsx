import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { useFeedback } from "@/components/feedback/useFeedback";
import { PickerField, type RecordFieldProps } from "@/components/forms/PickerField";
import { createStrain, type Strain } from "@/domain/strain";
import { useDevice } from "@/state/hooks";

import { useListStrainsQuery, useSaveStrainMutation } from "../queries";

interface Props<Values extends FieldValues> extends Omit<
  RecordFieldProps<Values>,
  "onSelect"
> {
  onSelect?: (strain: Strain) => void;
}

export function StrainField<Values extends FieldValues>({
  onSelect,
  ...props
}: Props<Values>): ReactNode {
  const { field } = useController(props);
  const { runMutation } = useFeedback();
  const { data: strains = [] } = useListStrainsQuery();
  const { random } = useDevice();
  const [saveStrain] = useSaveStrainMutation();

  function selectStrain(strain: Strain | undefined): void {
    if (!strain) return;
    field.onChange(strain.id);
    onSelect?.(strain);
  }

  function addStrain(name: string): Promise<void> {
    const strain = createStrain(random.createId(), name);
    return runMutation(saveStrain(strain), () => selectStrain(strain));
  }

  return (
    <PickerField
      {...props}
      options={strains.map(({ id, name, breeder }) => ({
        value: id,
        label: name,
        detail: breeder
      }))}
      emptyMessage="Your library is empty. Type a name to add the first strain."
      create={{
        noun: "strain",
        requiresName: true,
        onCreate: addStrain
      }}
      onSelect={(id) => selectStrain(strains.find((strain) => strain.id === id))}
    />
  );
}
