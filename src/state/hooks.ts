import { createSelector } from "@reduxjs/toolkit";
import { createContext, use, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import type { Device } from "@/device";
import type { Instant, LocalDate } from "@/domain/calendar";
import type { Settings } from "@/domain/settings";
import { createUnits, type Units } from "@/domain/units";
import type { Services } from "@/services";

import type { AppDispatch, RootState } from "./store";

export const ServicesContext = createContext<Services | null>(null);

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices requires a StateProvider ancestor");
  return services;
}

export function useDevice(): Device {
  return useServices().device;
}

/** Returns an id that is stable for the component's lifetime, which makes saving idempotent. */
export function useNewId(): string {
  const { random } = useDevice();
  const [id] = useState(() => random.createId());
  return id;
}

export function useToday(): LocalDate {
  return useAppSelector((state) => state.clock.today);
}

/** The current time, to the minute. */
export function useNow(): Instant {
  return useAppSelector((state) => state.clock.now);
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useAppSelector((state) => state.diary.settings[key]);
}

const selectUnits = createSelector(
  (state: RootState) => state.diary.settings.temperatureUnit,
  (state: RootState) => state.diary.settings.volumeUnit,
  (state: RootState) => state.diary.settings.ecScale,
  (temperatureUnit, volumeUnit, ecScale) =>
    createUnits({ temperatureUnit, volumeUnit, ecScale })
);

export function useUnits(): Units {
  return useAppSelector(selectUnits);
}
