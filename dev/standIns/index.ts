import type { Device } from "@/device";

import { ManualAuthenticator } from "./authenticator";
import { webCipher } from "./cipher";
import { AdjustableClock } from "./clock";
import type { KeyValueStore } from "./keyValueStore";
import { ManualLifecycle } from "./lifecycle";
import { SimulatedNotifier } from "./notifier";
import { createSecretStore } from "./secrets";
import { Toggles } from "./toggles";

export interface StandIns extends Pick<Device, "cipher" | "screenPrivacy" | "secrets"> {
  authenticator: ManualAuthenticator;
  clock: AdjustableClock;
  lifecycle: ManualLifecycle;
  notifier: SimulatedNotifier;
  toggles: Toggles;
}

/** The stand-ins that need no browser API, shared by the dev entry and the Jest tests. */
export function createStandIns(store: KeyValueStore): StandIns {
  const toggles = new Toggles(store);
  return {
    authenticator: new ManualAuthenticator(toggles),
    cipher: webCipher,
    clock: new AdjustableClock(store),
    lifecycle: new ManualLifecycle(),
    notifier: new SimulatedNotifier(store, toggles),
    screenPrivacy: { hideFromAppSwitcher: async () => undefined },
    secrets: createSecretStore(store, toggles),
    toggles
  };
}
