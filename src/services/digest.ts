import CRC32 from "crc-32";

import type { FileDigest } from "@/domain/photo";

/** With `previous`, returns the digest of the earlier data followed by `bytes`. */
export function calculateDigest(
  bytes: Uint8Array,
  previous: FileDigest = { size: 0, crc: 0 }
): FileDigest {
  return {
    size: previous.size + bytes.length,
    crc: CRC32.buf(bytes, previous.crc) >>> 0
  };
}
