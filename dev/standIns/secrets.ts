import { SECRET_KEYS, type SecretStore } from "@/device/security";

import type { KeyValueStore } from "./keyValueStore";
import type { Toggles } from "./toggles";

export function createSecretStore(store: KeyValueStore, toggles: Toggles): SecretStore {
  function getStore(): KeyValueStore {
    if (toggles.isOn("secretStoreFails"))
      throw new Error("Simulated secret store failure");
    return store;
  }

  return {
    readSecret: async (key) => getStore().getItem(key),
    writeSecret: async (key, value) => getStore().setItem(key, value),
    clear: async () => SECRET_KEYS.forEach((key) => getStore().removeItem(key))
  };
}
