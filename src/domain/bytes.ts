import { sumBy } from "./collections";

export type Bytes = Uint8Array<ArrayBuffer>;

export function concatBytes(parts: Uint8Array[]): Bytes {
  const result = new Uint8Array(sumBy(parts, (part) => part.length));
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}

export function toDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
