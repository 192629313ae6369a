import type { Device } from "@/device";
import type { Bytes } from "@/domain/bytes";

import { encodePassword, KDF_ITERATIONS } from "./header";

const SALT_LENGTH = 32;

interface PasswordCheck {
  salt: number[];
  hash: number[];
}

async function createPasswordCheck(
  { cipher }: Device,
  password: string,
  salt: Bytes
): Promise<string> {
  const hash = await cipher.deriveKey(encodePassword(password), salt, KDF_ITERATIONS);
  return JSON.stringify({ salt: [...salt], hash: [...hash] } satisfies PasswordCheck);
}

// The check value only prompts a warning, so neither function lets an error block a backup.

export async function rememberPassword(device: Device, password: string): Promise<void> {
  const check = await createPasswordCheck(
    device,
    password,
    device.random.createBytes(SALT_LENGTH)
  );
  await device.secrets.writeSecret("backupPasswordCheck", check).catch(() => undefined);
}

export async function differsFromLastPassword(
  device: Device,
  password: string
): Promise<boolean> {
  const storedCheck = await device.secrets
    .readSecret("backupPasswordCheck")
    .catch(() => null);
  if (storedCheck === null) return false;
  const { salt }: PasswordCheck = JSON.parse(storedCheck);
  return (
    storedCheck !== (await createPasswordCheck(device, password, Uint8Array.from(salt)))
  );
}
