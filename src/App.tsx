import type { ReactNode } from "react";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import type { Device } from "@/device";
import { Root } from "@/navigation/Root";
import { StateProvider } from "@/state/StateProvider";
import { PaletteProvider } from "@/theme/PaletteProvider";

export function App({ device }: { device: Device }): ReactNode {
  return (
    <StateProvider device={device}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <PaletteProvider>
            <Root />
          </PaletteProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </StateProvider>
  );
}
