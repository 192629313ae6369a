import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";

import {
  combineDateAndTime,
  toLocalDate,
  type LocalDate,
  type TimeOfDay
} from "@/domain/calendar";
import { formatDate, formatTime } from "@/domain/dateText";
import { useDevice } from "@/state/hooks";

import { SelectButton } from "../controls/SelectButton";
import { DateSheet } from "../sheets/DateSheet";
import { TimeSheet } from "../sheets/TimeSheet";
import { useDisclosure } from "../useDisclosure";
import { Field, FieldRow, type FieldProps } from "./Field";

/** Edits an `Instant`. A null value is displayed as the current time. */
export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  label
}: FieldProps<Values>): ReactNode {
  const { clock } = useDevice();
  const { field, fieldState } = useController({ control, name });
  const dateSheet = useDisclosure();
  const timeSheet = useDisclosure();

  const instant = field.value ? new Date(field.value) : clock.getNow();
  const date = toLocalDate(instant);
  const time = { hours: instant.getHours(), minutes: instant.getMinutes() };

  function changeInstant(newDate: LocalDate | null, newTime: TimeOfDay): void {
    field.onChange(combineDateAndTime(newDate ?? date, newTime).toISOString());
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <FieldRow>
        <SelectButton
          icon="calendar-blank-outline"
          label="Date"
          valueText={formatDate(date)}
          onPress={dateSheet.open}
        />
        <SelectButton
          icon="clock-outline"
          label="Time"
          valueText={formatTime(instant)}
          onPress={timeSheet.open}
        />
      </FieldRow>
      {dateSheet.isOpen && (
        <DateSheet
          title="Date"
          value={date}
          onSelect={(newDate) => changeInstant(newDate, time)}
          onClose={dateSheet.close}
        />
      )}
      {timeSheet.isOpen && (
        <TimeSheet
          title="Time"
          value={time}
          onSelect={(newTime) => changeInstant(date, newTime)}
          onClose={timeSheet.close}
        />
      )}
    </Field>
  );
}
