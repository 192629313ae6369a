import type { AppActivity, Lifecycle } from "@/device/system";
import { Emitter } from "@/services/emitter";

/** Reports only the activity changes passed to `emit`. */
export class ManualLifecycle extends Emitter<AppActivity> implements Lifecycle {
  openSystemSettings(): void {
    alert("A phone opens its settings here. Use the dev panel to change permissions.");
  }

  setKeepAwake(): void {
    // A browser tab keeps running while the screen is off.
  }

  hideSplashScreen(): void {
    // A browser has no splash screen.
  }
}
