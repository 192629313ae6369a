import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { useFeedback } from "@/components/feedback/useFeedback";
import { PickerField, type RecordFieldProps } from "@/components/forms/PickerField";
import type { Strain } from "@/domain/strain";

import { useCreateStrainByNameMutation, useListStrainsQuery } from "../queries";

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
  const [createStrainByName] = useCreateStrainByNameMutation();

  function selectStrain(strain: Strain | undefined): void {
    if (!strain) return;
    field.onChange(strain.id);
    onSelect?.(strain);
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
        onCreate: (name) => runMutation(createStrainByName(name), selectStrain)
      }}
      onSelect={(id) => selectStrain(strains.find((strain) => strain.id === id))}
    />
  );
}
