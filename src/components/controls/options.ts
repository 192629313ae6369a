import { listKeys } from "@/domain/collections";

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

export function toOptions<Key extends string>(
  labels: Record<Key, string>
): Option<Key>[] {
  return listKeys(labels).map((value) => ({ value, label: labels[value] }));
}

export function toRecordOptions(
  records: readonly { id: string; name: string }[] = []
): Option<string>[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}
