import { DeletedRecordError } from "./errors";

/** A form's result, and the record that the form opened with unless it is new. */
export interface Edit<Item> {
  original?: Item;
  edited: Item;
}

/** Applies only the edited fields to `current`, which another tab may have changed meanwhile. */
export function mergeEdit<Item extends object>(
  current: Item | null,
  { original, edited }: Edit<Item>
): Item {
  if (!original) return edited;
  if (!current) throw new DeletedRecordError();

  const merged = { ...current };
  for (const key of Object.keys(edited) as (keyof Item)[]) {
    if (JSON.stringify(edited[key]) !== JSON.stringify(original[key]))
      merged[key] = edited[key];
  }
  return merged;
}
