import { millisecondsInMinute } from "date-fns/constants";
import type { ReactNode } from "react";

import { listKeys } from "@/domain/collections";

import type { DevDevice } from "../device";
import { TOGGLE_LABELS } from "../standIns/toggles";

export function PhoneControls({
  device: { clock, lifecycle, toggles }
}: {
  device: DevDevice;
}): ReactNode {
  function returnAfter(minutes: number): void {
    clock.setTime(new Date(clock.getNow().getTime() + minutes * millisecondsInMinute));
    lifecycle.emit("active");
  }

  return (
    <fieldset>
      <legend>Phone</legend>
      <button onClick={() => lifecycle.emit("background")}>Background the app</button>
      <button onClick={() => lifecycle.emit("active")}>Return now</button>
      <button onClick={() => returnAfter(2)}>Return after 2 min</button>
      {listKeys(TOGGLE_LABELS).map((name) => (
        <label key={name}>
          <input
            type="checkbox"
            defaultChecked={toggles.isOn(name)}
            onChange={({ target }) => {
              toggles.set(name, target.checked);
              lifecycle.emit("active");
            }}
          />
          {TOGGLE_LABELS[name]}
        </label>
      ))}
    </fieldset>
  );
}
