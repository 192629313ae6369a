import type { AeadParameters, Cipher } from "@/device/cipher";
import type { Bytes } from "@/domain/bytes";

function importKey(key: Bytes): Promise<CryptoKey> {
  return crypto.subtle.importKey("raw", key, "AES-GCM", false, ["encrypt", "decrypt"]);
}

function toAlgorithm({ nonce, associatedData }: AeadParameters): AesGcmParams {
  return { name: "AES-GCM", iv: nonce, additionalData: associatedData };
}

/** Produces the same bytes as the phone's cipher. */
export const webCipher: Cipher = {
  async deriveKey(password, salt, iterations) {
    const material = await crypto.subtle.importKey("raw", password, "PBKDF2", false, [
      "deriveBits"
    ]);
    return new Uint8Array(
      await crypto.subtle.deriveBits(
        { name: "PBKDF2", hash: "SHA-256", salt, iterations },
        material,
        256
      )
    );
  },
  encrypt: async (parameters, plaintext) =>
    new Uint8Array(
      await crypto.subtle.encrypt(
        toAlgorithm(parameters),
        await importKey(parameters.key),
        plaintext
      )
    ),
  decrypt: async (parameters, ciphertext) =>
    new Uint8Array(
      await crypto.subtle.decrypt(
        toAlgorithm(parameters),
        await importKey(parameters.key),
        ciphertext
      )
    )
};
