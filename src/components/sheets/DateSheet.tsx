import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar, enGB, registerTranslation } from "react-native-paper-dates";

import {
  addCalendarDays,
  parseLocalDate,
  toLocalDate,
  type LocalDate
} from "@/domain/calendar";
import { useToday } from "@/state/hooks";
import { SCREEN_PADDING } from "@/theme/tokens";

import { Chip } from "../controls/Chip";
import { Row } from "../layout/Stack";
import { Sheet } from "./Sheet";

export const PICKER_LOCALE = "en-GB";

registerTranslation(PICKER_LOCALE, enGB);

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
      <View style={styles.calendar}>
        <Calendar
          mode="single"
          locale={PICKER_LOCALE}
          startWeekOnMonday
          date={parseLocalDate(value ?? today)}
          validRange={{ endDate: allowsFuture ? undefined : parseLocalDate(today) }}
          onChange={({ date }) => date && selectDate(toLocalDate(date))}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { height: 410, marginHorizontal: -SCREEN_PADDING }
});
