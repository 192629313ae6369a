import type { DatabaseDriver } from "./database";
import type { Locator } from "./location";
import type { Clock, Lifecycle, Random } from "./system";

/** Every phone capability that the app uses. The entry point passes one to `<App>`. */
export interface Device {
  clock: Clock;
  database: DatabaseDriver;
  lifecycle: Lifecycle;
  locator: Locator;
  random: Random;
}
