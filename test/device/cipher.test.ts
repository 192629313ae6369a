import { cipher } from "@/device/expo/cipher";

import { webCipher } from "../../dev/standIns/cipher";

// quick-crypto implements Node's crypto API.
jest.mock("react-native-quick-crypto", () => ({
  ...jest.requireActual("node:crypto"),
  Buffer
}));

const parameters = {
  key: new Uint8Array(32).fill(1),
  nonce: new Uint8Array(12),
  associatedData: Uint8Array.of(2)
};
const plaintext = Uint8Array.of(3, 4, 5);

test("derives the PBKDF2-HMAC-SHA256 test vector of RFC 7914", async () => {
  const key = await cipher.deriveKey(Buffer.from("passwd"), Buffer.from("salt"), 1);
  expect(Buffer.from(key).toString("hex")).toBe(
    "55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc"
  );
});

test("encrypts to the same bytes as WebCrypto", async () => {
  expect([...(await cipher.encrypt(parameters, plaintext))]).toEqual([
    ...(await webCipher.encrypt(parameters, plaintext))
  ]);
});

test("decrypts the output of WebCrypto", async () => {
  expect(
    await cipher.decrypt(parameters, await webCipher.encrypt(parameters, plaintext))
  ).toEqual(plaintext);
});

test("rejects different associated data", async () => {
  const ciphertext = await cipher.encrypt(parameters, plaintext);
  await expect(
    cipher.decrypt({ ...parameters, associatedData: Uint8Array.of(9) }, ciphertext)
  ).rejects.toThrow();
});
