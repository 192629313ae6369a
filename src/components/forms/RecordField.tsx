import type { ComponentType, ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { toRecordOptions } from "../controls/options";
import { PickerField, type RecordFieldProps } from "./PickerField";
import { useRecordEditor, type RecordSheetProps } from "./useRecordEditor";

interface Props<Values extends FieldValues, Item> extends Omit<
  RecordFieldProps<Values>,
  "onSelect"
> {
  /** The kind of record: "recipe". */
  noun: string;
  records: Item[];
  EditorSheet: ComponentType<RecordSheetProps<Item>>;
  onSelect?: (record: Item) => void;
}

/** A `PickerField` that creates a missing record in `EditorSheet` and then selects it. */
export function RecordField<
  Values extends FieldValues,
  Item extends { id: string; name: string }
>({ noun, records, EditorSheet, onSelect, ...props }: Props<Values, Item>): ReactNode {
  const { field } = useController(props);
  const editor = useRecordEditor<Item>();

  function selectRecord(record: Item | undefined): void {
    if (!record) return;
    field.onChange(record.id);
    onSelect?.(record);
  }

  return (
    <>
      <PickerField
        {...props}
        options={toRecordOptions(records)}
        create={{ noun, onCreate: (name) => editor.openNew({ name } as Partial<Item>) }}
        onSelect={(id) => selectRecord(records.find((record) => record.id === id))}
      />
      {editor.sheetProps && <EditorSheet {...editor.sheetProps} onSaved={selectRecord} />}
    </>
  );
}
