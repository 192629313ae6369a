import {
  Buffer,
  createCipheriv,
  createDecipheriv,
  pbkdf2
} from "react-native-quick-crypto";

import { concatBytes } from "@/domain/bytes";

import { TAG_LENGTH, type Cipher } from "../cipher";

const ALGORITHM = "aes-256-gcm";
const KEY_LENGTH = 32;

export const cipher: Cipher = {
  // The callback form runs off the JavaScript thread.
  deriveKey: (password, salt, iterations) =>
    new Promise((resolve, reject) => {
      pbkdf2(password, salt, iterations, KEY_LENGTH, "sha256", (error, key) =>
        key ? resolve(new Uint8Array(key)) : reject(error)
      );
    }),

  async encrypt({ key, nonce, associatedData }, plaintext) {
    const encryptor = createCipheriv(ALGORITHM, key, nonce);
    encryptor.setAAD(Buffer.from(associatedData));
    return concatBytes([
      encryptor.update(plaintext),
      encryptor.final(),
      encryptor.getAuthTag()
    ]);
  },

  async decrypt({ key, nonce, associatedData }, ciphertext) {
    const decryptor = createDecipheriv(ALGORITHM, key, nonce);
    decryptor.setAAD(Buffer.from(associatedData));
    decryptor.setAuthTag(Buffer.from(ciphertext.subarray(-TAG_LENGTH)));
    // `final` checks the tag.
    return concatBytes([
      decryptor.update(ciphertext.subarray(0, -TAG_LENGTH)),
      decryptor.final()
    ]);
  }
};
