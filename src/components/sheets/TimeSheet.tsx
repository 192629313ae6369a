import { useState, type ReactNode } from "react";
import { enGB, registerTranslation, TimePicker } from "react-native-paper-dates";

import type { TimeOfDay } from "@/domain/calendar";

import { Button } from "../controls/Button";
import { Sheet } from "./Sheet";

const PICKER_LOCALE = "en-GB";

registerTranslation(PICKER_LOCALE, enGB);

interface Props {
  title: string;
  value: TimeOfDay;
  onSelect: (time: TimeOfDay) => void;
  onClose: () => void;
}

export function TimeSheet({ title, value, onSelect, onClose }: Props): ReactNode {
  const [time, setTime] = useState(value);
  const [focusedPart, setFocusedPart] = useState<keyof TimeOfDay>("hours");

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label="Set time"
          onPress={() => {
            onSelect(time);
            onClose();
          }}
        />
      }
    >
      <TimePicker
        {...time}
        use24HourClock
        inputType="picker"
        locale={PICKER_LOCALE}
        focused={focusedPart}
        onFocusInput={setFocusedPart}
        onChange={({ hours, minutes, focused }) => {
          // The dial reports midnight as hour 24.
          setTime({ hours: hours % 24, minutes });
          if (focused) setFocusedPart(focused);
        }}
      />
    </Sheet>
  );
}
