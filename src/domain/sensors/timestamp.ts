import { millisecondsInDay } from "date-fns/constants";

import { UserFacingError } from "../errors";

export const DATE_ORDERS = { dayFirst: "Day first", monthFirst: "Month first" };
export type DateOrder = keyof typeof DATE_ORDERS;

export interface Timestamp {
  year: number;
  /** The day and the month as written; `order` is null when the text does not say which is which. */
  dateParts: [number, number];
  order: DateOrder | null;
  hours: number;
  minutes: number;
  seconds: number;
  /** Null for local time. */
  utcOffsetMinutes: number | null;
}

const MONTH_NAMES = [
  "jan",
  "feb",
  "mar",
  "apr",
  "may",
  "jun",
  "jul",
  "aug",
  "sep",
  "oct",
  "nov",
  "dec"
];
const TIME =
  /t?(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\.?)?\s*(z|utc|gmt)?(?:([+-])(\d\d):?(\d\d)?)?/;
const SPREADSHEET_SERIAL = /^\d{5}([.,]\d+)?$/;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);

function parseDate(text: string): Pick<Timestamp, "year" | "dateParts" | "order"> | null {
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  const isYearFirst = (numbers[0] ?? 0) > 999;
  const writtenYear = (isYearFirst ? numbers.shift() : numbers.pop()) ?? NaN;
  const year = writtenYear < 100 ? 2000 + writtenYear : writtenYear;
  const namedMonth = MONTH_NAMES.findIndex((name) => text.includes(name)) + 1;

  const [first, second, extra] = namedMonth > 0 ? [namedMonth, ...numbers] : numbers;
  if (
    first === undefined ||
    second === undefined ||
    extra !== undefined ||
    year < 1990 ||
    year > 2200
  )
    return null;
  return {
    year,
    dateParts: [first, second],
    order: isYearFirst || namedMonth > 0 ? "monthFirst" : null
  };
}

/** Returns null when `input` holds no date. */
export function parseTimestamp(input: string): Timestamp | null {
  const text = input.normalize("NFKC").trim().toLowerCase();
  if (SPREADSHEET_SERIAL.test(text)) {
    const secondCount = Math.round(
      (Number(text.replace(",", ".")) * millisecondsInDay) / 1000
    );
    return parseTimestamp(
      new Date(SPREADSHEET_EPOCH_MS + secondCount * 1000).toISOString().slice(0, 19)
    );
  }

  const [
    timeText = "",
    hours = 0,
    minutes = 0,
    seconds = 0,
    meridiem,
    zone,
    offsetSign,
    offsetHours = 0,
    offsetMinutes = 0
  ] = TIME.exec(text) ?? [];
  const date = parseDate(text.replace(timeText, " "));
  if (!date || Number(hours) > (meridiem ? 12 : 24) || Number(minutes) > 59) return null;

  const utcOffsetMinutes =
    (offsetSign === "-" ? -1 : 1) * (Number(offsetHours) * 60 + Number(offsetMinutes));
  return {
    ...date,
    hours: meridiem ? (Number(hours) % 12) + (meridiem === "p" ? 12 : 0) : Number(hours),
    minutes: Number(minutes),
    seconds: Number(seconds),
    utcOffsetMinutes: zone || offsetSign ? utcOffsetMinutes : null
  };
}

/** Returns the order that `timestamps` prove, else `fallback`. Null means that the user must choose. */
export function inferDateOrder(
  timestamps: Timestamp[],
  fallback: DateOrder | null
): DateOrder | null {
  const unordered = timestamps.filter(
    ({ order, dateParts }) => order === null && dateParts[0] !== dateParts[1]
  );
  // In "26-12-20, 26-12-21" the part read as the year is the one that changes daily.
  const hasSeveralValues = (values: number[]): boolean => new Set(values).size > 1;
  if (
    hasSeveralValues(unordered.map(({ year }) => year)) &&
    !hasSeveralValues(unordered.map(({ dateParts }) => dateParts[0]))
  ) {
    throw new UserFacingError(
      "The dates do not show which part is the year. Export them with four-digit years."
    );
  }

  const isDayFirst = unordered.some(({ dateParts }) => dateParts[0] > 12);
  const isMonthFirst = unordered.some(({ dateParts }) => dateParts[1] > 12);
  if (isDayFirst && isMonthFirst)
    throw new UserFacingError("The file mixes day-first and month-first dates.");
  if (isMonthFirst) return "monthFirst";
  return isDayFirst || unordered.length === 0 ? "dayFirst" : fallback;
}

/** Returns null for a date that does not exist. */
export function resolveTimestamp(
  { year, dateParts, order, hours, minutes, seconds, utcOffsetMinutes }: Timestamp,
  defaultOrder: DateOrder
): Date | null {
  const [month, day] =
    (order ?? defaultOrder) === "monthFirst" ? dateParts : [dateParts[1], dateParts[0]];
  if (new Date(Date.UTC(year, month - 1, day)).getUTCMonth() !== month - 1) return null;
  if (utcOffsetMinutes === null)
    return new Date(year, month - 1, day, hours, minutes, seconds);
  return new Date(
    Date.UTC(year, month - 1, day, hours, minutes - utcOffsetMinutes, seconds)
  );
}

export function isSameHour(left: Timestamp, right: Timestamp): boolean {
  const getKey = ({ year, dateParts, hours, utcOffsetMinutes }: Timestamp): string =>
    [year, dateParts, hours, utcOffsetMinutes].join();
  return left.hours === right.hours && getKey(left) === getKey(right);
}
