import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { toOptions } from "@/components/controls/options";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { FieldRow } from "@/components/forms/Field";
import { FormScreen } from "@/components/forms/FormScreen";
import { NumberField } from "@/components/forms/NumberField";
import { TextField } from "@/components/forms/TextField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import {
  createEquipment,
  EQUIPMENT_FIELDS,
  EQUIPMENT_KINDS,
  FIELDS_BY_EQUIPMENT_KIND,
  type EquipmentKind
} from "@/domain/equipment";
import { equipmentSchema } from "@/domain/validation/grows";
import type { RouteProps } from "@/routes";
import { useNewId } from "@/state/hooks";

import { useDeleteEquipmentMutation, useSaveEquipmentMutation } from "../queries";

const NAME_EXAMPLES: Record<EquipmentKind, string> = {
  light: "LED board",
  exhaust: "Inline fan and filter",
  substrate: "Coco and perlite",
  pot: "Fabric pots",
  other: "Humidifier"
};

export function EquipmentFormScreen({ route }: RouteProps<"EquipmentForm">): ReactNode {
  const { projectId, item } = route.params;
  const newId = useNewId();
  const [saveEquipment] = useSaveEquipmentMutation();
  const [deleteEquipment] = useDeleteEquipmentMutation();
  const form = useSchemaForm(equipmentSchema, item ?? createEquipment(newId, projectId));
  const { control } = form;
  const kind = useWatch({ control, name: "kind" });

  return (
    <FormScreen
      overline="Setup"
      title={item ? "Edit equipment" : "New equipment"}
      form={form}
      onSave={saveEquipment}
      deletion={
        item && {
          name: item.name,
          message: "It is removed from this grow's setup.",
          deleteRecord: () => deleteEquipment(item.id)
        }
      }
    >
      <ChoiceField
        control={control}
        name="kind"
        label="Kind"
        options={toOptions(EQUIPMENT_KINDS)}
      />
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder={NAME_EXAMPLES[kind]}
      />
      <FieldRow>
        {FIELDS_BY_EQUIPMENT_KIND[kind].map((field) => (
          <NumberField
            key={field}
            control={control}
            name={field}
            {...EQUIPMENT_FIELDS[field]}
          />
        ))}
      </FieldRow>
      <TextField control={control} name="notes" label="Notes" multiline />
    </FormScreen>
  );
}
