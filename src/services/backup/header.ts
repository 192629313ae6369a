import type { AeadParameters, Cipher } from "@/device/cipher";
import type { Random } from "@/device/system";
import { toDataView, type Bytes } from "@/domain/bytes";

import { DamagedBackupError, NewerBackupError } from "./errors";

// The container format is specified in docs/backup-format.md.

export const HEADER_LENGTH = 53;
export const FRAME_LENGTH = 1024 * 1024;
export const KDF_ITERATIONS = 200_000;

const MAGIC = new TextEncoder().encode("CLOCHEBK");
const FORMAT_VERSION = 1;
const KDF_ID = 1;
const MAX_KDF_ITERATIONS = 2_000_000;
const OFFSETS = { version: 8, kdfId: 9, iterations: 10, salt: 14, iv: 46 };
const IV_LENGTH = HEADER_LENGTH - OFFSETS.iv;

export interface BackupKey {
  header: Bytes;
  key: Bytes;
}

/** Keyboards differ in how they compose accents, so the password is normalized. */
export function encodePassword(password: string): Bytes {
  return new TextEncoder().encode(password.normalize("NFC"));
}

export function createHeader(random: Random): Bytes {
  const header = new Uint8Array(HEADER_LENGTH);
  header.set([...MAGIC, FORMAT_VERSION, KDF_ID]);
  toDataView(header).setUint32(OFFSETS.iterations, KDF_ITERATIONS);
  header.set(random.createBytes(HEADER_LENGTH - OFFSETS.salt), OFFSETS.salt);
  return header;
}

/** Validates `header` and derives its key from `password`. */
export async function deriveBackupKey(
  cipher: Cipher,
  header: Bytes,
  password: string
): Promise<BackupKey> {
  if (
    header.length !== HEADER_LENGTH ||
    MAGIC.some((byte, index) => header[index] !== byte)
  )
    throw new DamagedBackupError();

  const view = toDataView(header);
  const iterations = view.getUint32(OFFSETS.iterations);
  if (view.getUint8(OFFSETS.version) > FORMAT_VERSION) throw new NewerBackupError();
  if (
    view.getUint8(OFFSETS.kdfId) !== KDF_ID ||
    iterations === 0 ||
    iterations > MAX_KDF_ITERATIONS
  )
    throw new DamagedBackupError();

  return {
    header,
    key: await cipher.deriveKey(
      encodePassword(password),
      header.slice(OFFSETS.salt, OFFSETS.iv),
      iterations
    )
  };
}

/** The nonce holds the frame's index and finality, so reordering or truncation fails authentication. */
export function getFrameParameters(
  { header, key }: BackupKey,
  frameIndex: number,
  isLast: boolean
): AeadParameters {
  const nonce = new Uint8Array(IV_LENGTH + 5);
  nonce.set(header.subarray(OFFSETS.iv));
  toDataView(nonce).setUint32(IV_LENGTH, frameIndex);
  nonce[IV_LENGTH + 4] = isLast ? 1 : 0;
  return { key, nonce, associatedData: header };
}
