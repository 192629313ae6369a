import { concatBytes, toDataView, type Bytes } from "../bytes";

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const ALLOWED_CHUNK_TYPES = ["IHDR", "PLTE", "tRNS", "IDAT", "IEND"];
/** The length, type and CRC fields. */
const CHUNK_OVERHEAD = 12;

/** Keeps only the chunks needed to decode the pixels. Throws on a malformed file. */
export function stripPngMetadata(bytes: Uint8Array): Bytes {
  if (SIGNATURE.some((byte, index) => bytes[index] !== byte))
    throw new Error("PNG has no signature at offset 0");

  const chunks = [bytes.subarray(0, SIGNATURE.length)];
  for (let offset = SIGNATURE.length; offset + CHUNK_OVERHEAD <= bytes.length;) {
    const type = String.fromCharCode(...bytes.subarray(offset + 4, offset + 8));
    const end = offset + CHUNK_OVERHEAD + toDataView(bytes).getUint32(offset);
    if (ALLOWED_CHUNK_TYPES.includes(type)) chunks.push(bytes.subarray(offset, end));
    if (type === "IEND") return concatBytes(chunks);
    offset = end;
  }
  throw new Error(`PNG of ${bytes.length} bytes has no IEND chunk`);
}
