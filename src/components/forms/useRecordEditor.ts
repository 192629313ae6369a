import { useState } from "react";

/** The props of a sheet that edits `record`, or creates one from `template` when there is none. */
export interface RecordSheetProps<Item> {
  record?: Item;
  template?: Partial<Item>;
  onSaved?: (record: Item) => void;
  onClose: () => void;
}

export interface RecordEditor<Item> {
  /** Null while the sheet is closed. */
  sheetProps: RecordSheetProps<Item> | null;
  openRecord(record: Item): void;
  openNew(template?: Partial<Item>): void;
}

export function useRecordEditor<Item>(): RecordEditor<Item> {
  const [sheetProps, setSheetProps] = useState<RecordSheetProps<Item> | null>(null);
  const onClose = (): void => setSheetProps(null);
  return {
    sheetProps,
    openRecord: (record) => setSheetProps({ record, onClose }),
    openNew: (template) => setSheetProps({ template, onClose })
  };
}
