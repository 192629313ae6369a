import type { Bytes } from "@/domain/bytes";

export interface AeadParameters {
  key: Bytes;
  nonce: Bytes;
  associatedData: Bytes;
}

export const TAG_LENGTH = 16;

/** PBKDF2-HMAC-SHA256 and AES-256-GCM. */
export interface Cipher {
  /** Returns 32 bytes. */
  deriveKey(password: Bytes, salt: Bytes, iterations: number): Promise<Bytes>;
  /** Returns the ciphertext followed by its tag. */
  encrypt(parameters: AeadParameters, plaintext: Bytes): Promise<Bytes>;
  /** Rejects when the tag at the end of `ciphertext` does not match. */
  decrypt(parameters: AeadParameters, ciphertext: Bytes): Promise<Bytes>;
}
