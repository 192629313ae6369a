import { useEffect, useState, useSyncExternalStore, type ReactNode } from "react";
import { Provider } from "react-redux";

import type { Device } from "@/device";
import { createServices } from "@/services";

import { ServicesContext } from "./hooks";
import { startApp } from "./startApp";
import { createAppStore } from "./store";

interface Props {
  device: Device;
  children: ReactNode;
}

export function StateProvider({ device, children }: Props): ReactNode {
  const [services] = useState(() => createServices(device));
  const [store] = useState(() => createAppStore(services));

  useEffect(() => startApp(services, store.dispatch), [services, store]);

  // Screens format the current date on their first render, so they wait until `startApp` sets it.
  const hasStarted = useSyncExternalStore(
    store.subscribe,
    () => store.getState().clock.now !== ""
  );

  return (
    <ServicesContext value={services}>
      <Provider store={store}>{hasStarted && children}</Provider>
    </ServicesContext>
  );
}
