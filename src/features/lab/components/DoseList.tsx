import type { ReactNode } from "react";
import { useFieldArray, useFormState, type Control } from "react-hook-form";

import { Button } from "@/components/controls/Button";
import { toRecordOptions } from "@/components/controls/options";
import { FieldError } from "@/components/forms/Field";
import { useRecordEditor } from "@/components/forms/useRecordEditor";
import { ListRow } from "@/components/layout/ListRow";
import { OptionSheet } from "@/components/sheets/OptionSheet";
import { Caption } from "@/components/Text";
import { useDisclosure } from "@/components/useDisclosure";
import type { MixerValues } from "@/domain/lab/mixer";
import { formatNpk, type Nutrient } from "@/domain/lab/nutrient";
import type { ShelfItem } from "@/domain/lab/stock";

import { DoseRow } from "./DoseRow";
import { NutrientSheet } from "./NutrientSheet";

type DoseValues = Pick<MixerValues, "items">;

interface Props<Values extends DoseValues> {
  control: Control<Values, unknown, unknown>;
  nutrients: ShelfItem[];
  describeDose?: (nutrient: ShelfItem, index: number) => string;
}

/** Edits the `items` of a recipe or a mix. */
export function DoseList<Values extends DoseValues>({
  nutrients,
  describeDose = formatNpk,
  ...props
}: Props<Values>): ReactNode {
  // `Control` is invariant in its values, so it cannot be narrowed to the one field used here.
  const control = props.control as unknown as Control<DoseValues, unknown, unknown>;
  const { fields, append, remove } = useFieldArray({ control, name: "items" });
  const { errors } = useFormState({ control, name: "items" });
  const picker = useDisclosure();
  const editor = useRecordEditor<Nutrient>();
  const addNutrient = (nutrientId: string): void => append({ nutrientId, mlPerL: null });

  return (
    <>
      {fields.map(({ id, nutrientId }, index) => {
        const nutrient = nutrients.find((candidate) => candidate.id === nutrientId);
        return nutrient ? (
          <DoseRow
            key={id}
            control={control}
            index={index}
            nutrient={nutrient}
            detail={describeDose(nutrient, index)}
            onRemove={remove}
          />
        ) : (
          <ListRow
            key={id}
            title="Deleted product"
            subtitle="It is left out."
            trailing={
              <Button variant="plain" label="Remove" onPress={() => remove(index)} />
            }
          />
        );
      })}
      {fields.length > 0 && <Caption>Clear a dose to remove its product.</Caption>}
      <FieldError message={errors.items?.root?.message ?? errors.items?.message} />
      <Button variant="outlined" icon="plus" label="Add product" onPress={picker.open} />
      {picker.isOpen && (
        <OptionSheet
          title="Add product"
          options={toRecordOptions(nutrients)}
          emptyMessage="Your shelf is empty."
          create={{ noun: "product", onCreate: (name) => editor.openNew({ name }) }}
          onSelect={addNutrient}
          onClose={picker.close}
        />
      )}
      {editor.sheetProps && (
        <NutrientSheet {...editor.sheetProps} onSaved={({ id }) => addNutrient(id)} />
      )}
    </>
  );
}
