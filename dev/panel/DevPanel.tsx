import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { useState, useSyncExternalStore, type ReactNode } from "react";

import { toLocalDate } from "@/domain/calendar";
import { formatTime } from "@/domain/dateText";

import type { DevControls } from "../controls";
import { PendingNotifications } from "./Notifications";
import { PhoneControls } from "./PhoneControls";

const CLOCK_STEPS = {
  "+1 hour": millisecondsInHour,
  "+1 day": millisecondsInDay,
  "+1 week": 7 * millisecondsInDay
};

export function DevPanel({ controls }: { controls: DevControls }): ReactNode {
  const { clock, lifecycle } = controls.device;
  const time = useSyncExternalStore(
    lifecycle.subscribe,
    () => `${toLocalDate(clock.getNow())}T${formatTime(clock.getNow())}`
  );
  const [isLoading, setIsLoading] = useState(false);

  async function loadDemo(): Promise<void> {
    setIsLoading(true);
    await controls.loadDemoDiary();
    location.reload();
  }

  return (
    <>
      <h1>Dev panel</h1>
      <fieldset>
        <legend>Data</legend>
        <button disabled={isLoading} onClick={loadDemo}>
          Load demo diary
        </button>
      </fieldset>
      <fieldset>
        <legend>Clock</legend>
        <input
          type="datetime-local"
          aria-label="Clock"
          value={time}
          onChange={({ target }) => target.value && controls.moveClock(target.value)}
        />
        {Object.entries(CLOCK_STEPS).map(([label, stepMs]) => (
          <button
            key={label}
            onClick={() => controls.moveClock(clock.getNow().getTime() + stepMs)}
          >
            {label}
          </button>
        ))}
        <button onClick={() => controls.moveClock(null)}>Real time</button>
      </fieldset>
      <PhoneControls device={controls.device} />
      <PendingNotifications notifier={controls.device.notifier} />
    </>
  );
}
