import type { ReactNode } from "react";

import { addCalendarDays, type LocalDate } from "@/domain/calendar";
import { useToday } from "@/state/hooks";

import { Calendar } from "../controls/Calendar";
import { Chip } from "../controls/Chip";
import { Row } from "../layout/Stack";
import { Sheet } from "./Sheet";

export interface DateLimits {
  allowsFuture?: boolean;
  optional?: boolean;
}

interface Props extends DateLimits {
  title: string;
  value: LocalDate | null;
  onSelect: (date: LocalDate | null) => void;
  onClose: () => void;
}

export function DateSheet({
  title,
  value,
  allowsFuture,
  optional,
  onSelect,
  onClose
}: Props): ReactNode {
  const today = useToday();

  function selectDate(date: LocalDate | null): void {
    onSelect(date);
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Row wrap>
          <Chip label="Today" onPress={() => selectDate(today)} />
          <Chip
            label="Yesterday"
            onPress={() => selectDate(addCalendarDays(today, -1))}
          />
          {optional && value !== null && (
            <Chip label="Clear" onPress={() => selectDate(null)} />
          )}
        </Row>
      }
    >
      <Calendar
        value={value}
        maxDate={allowsFuture ? undefined : today}
        onSelect={selectDate}
      />
    </Sheet>
  );
}
