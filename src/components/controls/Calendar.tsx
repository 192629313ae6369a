import { addMonths } from "date-fns/addMonths";
import { format } from "date-fns/format";
import { startOfISOWeek } from "date-fns/startOfISOWeek";
import { startOfMonth } from "date-fns/startOfMonth";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import {
  addCalendarDays,
  parseLocalDate,
  toLocalDate,
  type LocalDate
} from "@/domain/calendar";
import { splitIntoChunks } from "@/domain/collections";
import { formatDate } from "@/domain/dateText";
import { useToday } from "@/state/hooks";
import { createStylesHook } from "@/theme/styles";
import { MIN_TARGET_SIZE, RADIUS } from "@/theme/tokens";

import { Row, Stack } from "../layout/Stack";
import { Caption, Text } from "../Text";
import { IconButton } from "./IconButton";

const WEEKDAYS = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];
/** Six weeks fit any month, and keep the height constant. */
const CELL_COUNT = 42;

interface Props {
  value: LocalDate | null;
  maxDate?: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function Calendar({ value, maxDate, onSelect }: Props): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const [month, setMonth] = useState(startOfMonth(parseLocalDate(value ?? today)));
  const firstDate = toLocalDate(startOfISOWeek(month));

  function renderDay(date: LocalDate): ReactNode {
    if (!date.startsWith(format(month, "yyyy-MM")))
      return <View key={date} style={styles.cell} />;
    const isSelected = date === value;
    const isDisabled = maxDate !== undefined && date > maxDate;
    return (
      <TouchableRipple
        key={date}
        borderless
        role="radio"
        aria-label={formatDate(date)}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onSelect(date)}
        style={[
          styles.cell,
          date === today && styles.today,
          isSelected && styles.selected,
          isDisabled && styles.disabled
        ]}
      >
        <Text variant="label" tone={isSelected ? "onAccent" : "text"}>
          {Number(date.slice(-2))}
        </Text>
      </TouchableRipple>
    );
  }

  return (
    <Stack gap={4} style={styles.calendar}>
      <Row gap={0}>
        <IconButton
          icon="chevron-double-left"
          label="Previous year"
          onPress={() => setMonth(addMonths(month, -12))}
        />
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="cardTitle" centered aria-live="polite" style={styles.fill}>
          {format(month, "MMM yyyy")}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
        />
        <IconButton
          icon="chevron-double-right"
          label="Next year"
          onPress={() => setMonth(addMonths(month, 12))}
        />
      </Row>
      <Row aria-hidden gap={0}>
        {WEEKDAYS.map((name) => (
          <Caption key={name} centered style={styles.fill}>
            {name}
          </Caption>
        ))}
      </Row>
      <View role="radiogroup" aria-label="Day">
        {splitIntoChunks(
          Array.from({ length: CELL_COUNT }, (_, index) =>
            addCalendarDays(firstDate, index)
          ),
          WEEKDAYS.length
        ).map((week) => (
          <Row key={week[0]} gap={0}>
            {week.map(renderDay)}
          </Row>
        ))}
      </View>
    </Stack>
  );
}

const useStyles = createStylesHook((palette) => ({
  // Seven 44-point cells need more than the padded width of a 320-point screen.
  calendar: { marginHorizontal: -16 },
  fill: { flex: 1 },
  cell: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADIUS
  },
  today: { backgroundColor: palette.accentContainer },
  selected: { backgroundColor: palette.accent },
  disabled: { opacity: 0.4 }
}));
