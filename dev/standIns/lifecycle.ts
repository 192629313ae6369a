import type { AppActivity, Lifecycle } from "@/device/system";
import { Emitter } from "@/services/emitter";

/** Reports only the activity changes passed to `emit`. */
export class ManualLifecycle extends Emitter<AppActivity> implements Lifecycle {
  hideSplashScreen(): void {
    // A browser has no splash screen.
  }
}
