import { useEffect, useState, type ReactNode } from "react";
import { Provider } from "react-redux";

import type { Device } from "@/device";
import { createServices } from "@/services";

import { startClock } from "./clockSlice";
import { openDiary } from "./diarySlice";
import { ServicesContext } from "./hooks";
import { createAppStore } from "./store";

interface Props {
  device: Device;
  children: ReactNode;
}

export function StateProvider({ device, children }: Props): ReactNode {
  const [services] = useState(() => createServices(device));
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    void store.dispatch(openDiary());
    return startClock(device, store.dispatch);
  }, [device, store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>{children}</Provider>
    </ServicesContext>
  );
}
