import { concatBytes, toDataView, type Bytes } from "../bytes";

const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;

/** Frame headers (SOF0–2), Huffman tables, scans, quantization tables and restart intervals. */
const ALLOWED_MARKERS = [0xc0, 0xc1, 0xc2, 0xc4, START_OF_SCAN, 0xdb, 0xdd];

/** Returns the offset of the first marker after the entropy-coded data at `start`. */
function findScanEnd(bytes: Uint8Array, start: number): number {
  let offset = bytes.indexOf(MARKER_PREFIX, start);
  while (offset !== -1) {
    const code = bytes[offset + 1] ?? 0;
    const isStuffingOrRestart = code === 0 || (code >= 0xd0 && code <= 0xd7);
    if (!isStuffingOrRestart) return offset;
    offset = bytes.indexOf(MARKER_PREFIX, offset + 2);
  }
  return bytes.length;
}

/** Keeps only the segments needed to decode the pixels. Throws on a malformed file. */
export function stripJpegMetadata(bytes: Uint8Array): Bytes {
  if (bytes[0] !== MARKER_PREFIX || bytes[1] !== START_OF_IMAGE) {
    throw new Error("JPEG has no start-of-image marker at offset 0");
  }

  const view = toDataView(bytes);
  const segments = [bytes.subarray(0, 2)];
  let offset = 2;
  while (bytes[offset] === MARKER_PREFIX) {
    const marker = view.getUint8(offset + 1);
    if (marker === END_OF_IMAGE)
      return concatBytes([...segments, bytes.subarray(offset, offset + 2)]);

    // Any number of fill bytes may precede a marker.
    let end =
      marker === MARKER_PREFIX ? offset + 1 : offset + 2 + view.getUint16(offset + 2);
    if (marker === START_OF_SCAN) end = findScanEnd(bytes, end);
    if (ALLOWED_MARKERS.includes(marker)) segments.push(bytes.subarray(offset, end));
    offset = end;
  }
  throw new Error(`JPEG has no marker at offset ${offset}`);
}
