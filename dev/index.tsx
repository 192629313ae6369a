import { registerRootComponent } from "expo";

import { App } from "@/App";

import { createDevControls } from "./controls";
import { createDevDevice } from "./device";
import { DevShell } from "./panel/DevShell";

const device = createDevDevice();
const controls = createDevControls(device);

// The browser tests and the benchmark call the same controls as the dev panel.
window.cloche = controls;

registerRootComponent(() => (
  <DevShell controls={controls}>
    <App device={device} />
  </DevShell>
));
