import Papa from "papaparse";

import { UserFacingError } from "../errors";
import type { UnitSettings } from "../settings";
import { normalizeText } from "../text";
import type { DateOrder } from "./timestamp";

export type TemperatureUnit = UnitSettings["temperatureUnit"];

export interface SensorChannel {
  name: string;
  temperatureIndex: number;
  humidityIndex: number;
  /** Null when the file does not name it. */
  unit: TemperatureUnit | null;
}

export interface SensorLayout {
  delimiter: string;
  headerIndex: number;
  columnCount: number;
  timestampIndex: number;
  /** Set when the time of day has a column of its own. */
  timeIndex: number | null;
  dateOrder: DateOrder | null;
  channels: [SensorChannel, ...SensorChannel[]];
}

const DELIMITERS = [",", ";", "\t", "|"];
const MAX_HEADER_INDEX = 50;

const DATE = /date|datum|fecha/;
const TIME = /time|zeit|heure|hora/;
const TEMPERATURE = /temp/;
const HUMIDITY = /humid|\b(hum|rh)\b|feucht|humedad/;
/** Derived values, set points, and readings of something other than the air. */
const OTHER_QUANTITY =
  /\b(abs|dew|dpt|heat|leaf|soil|water|target|set ?point|offset|m(ax|in)imum|(max|min)\b)/;

function normalizeHeader(cell: string): string {
  return normalizeText(cell.normalize("NFKC")).replaceAll("_", " ");
}

function findUnit(text = ""): TemperatureUnit | null {
  // U+FFFD is what a degree sign in a legacy encoding decodes to.
  const [, word, letter] =
    /(celsius|fahrenheit)|(?:[°\uFFFD([]|deg\w*|temp\w* |unit\W+|^)\s*([cf])\b/.exec(
      normalizeHeader(text)
    ) ?? [];
  const name = word ?? letter;
  if (!name) return null;
  return name.startsWith("c") ? "celsius" : "fahrenheit";
}

/** What remains of a header without its quantity and unit: "probe" for "Probe Temperature (°F)". */
function getChannelKey(header = ""): string {
  return header.replace(
    /\(.*?\)|\[.*?\]|temp[a-z]*|humid[a-z]*|relative|celsius|fahrenheit|\b(rh|[cf])\b|\W/g,
    ""
  );
}

function listChannels(
  rows: string[][],
  headerIndex: number,
  headers: string[]
): SensorChannel[] {
  const findIndexes = (pattern: RegExp): number[] =>
    headers.flatMap((header, index) =>
      pattern.test(header) && !OTHER_QUANTITY.test(header.replace(/\(.*/, ""))
        ? index
        : []
    );
  const humidityIndexes = findIndexes(HUMIDITY);
  const titleUnit = findUnit(rows.slice(0, headerIndex).flat().join(" "));

  const channels: SensorChannel[] = [];
  for (const temperatureIndex of findIndexes(TEMPERATURE)) {
    // Each humidity column pairs once, which drops a temperature repeated in the other unit.
    const candidates = humidityIndexes.filter(
      (index) =>
        index !== temperatureIndex &&
        !channels.some((channel) => channel.humidityIndex === index)
    );
    const humidityIndex =
      candidates.find(
        (index) =>
          getChannelKey(headers[index]) === getChannelKey(headers[temperatureIndex])
      ) ?? candidates[0];
    if (humidityIndex === undefined) continue;

    const unit =
      findUnit(headers[temperatureIndex]) ??
      findUnit(rows[headerIndex + 1]?.[temperatureIndex]) ??
      titleUnit;
    channels.push({
      name: rows[headerIndex]?.[temperatureIndex]?.trim() ?? "",
      temperatureIndex,
      humidityIndex,
      unit
    });
  }
  return channels;
}

function findDateOrder(header = ""): DateOrder | null {
  if (/dd?\W+mm?\W+yy/.test(header)) return "dayFirst";
  return /mm?\W+dd?\W+yy/.test(header) ? "monthFirst" : null;
}

function readHeader(
  rows: string[][],
  headerIndex: number,
  delimiter: string
): SensorLayout | null {
  const headers = rows[headerIndex]?.map(normalizeHeader) ?? [];
  const dateIndex = headers.findIndex((header) => DATE.test(header));
  const timeIndex = headers.findIndex(
    (header) => TIME.test(header) && !header.includes("zone")
  );
  const [firstChannel, ...otherChannels] = listChannels(rows, headerIndex, headers);
  if (!firstChannel || Math.max(dateIndex, timeIndex) === -1) return null;

  const timestampIndex =
    dateIndex === -1 || headers[timeIndex]?.includes("stamp") ? timeIndex : dateIndex;
  return {
    delimiter,
    headerIndex,
    timestampIndex,
    columnCount: headers.length,
    timeIndex: timeIndex === -1 || timeIndex === timestampIndex ? null : timeIndex,
    dateOrder: findDateOrder(headers[timestampIndex]),
    channels: [firstChannel, ...otherChannels]
  };
}

/** Finds the header row in `text`, the start of a file with "\n" line ends. */
export function detectLayout(text: string): SensorLayout {
  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse<string[]>(text, {
      delimiter,
      newline: "\n",
      preview: MAX_HEADER_INDEX
    }).data;
    for (const headerIndex of rows.keys()) {
      const layout = readHeader(rows, headerIndex, delimiter);
      if (layout) return layout;
    }
  }
  throw new UserFacingError(
    text.trim() === ""
      ? "The file is empty."
      : "No header row names a time, a temperature and a humidity column. Export the readings as a UTF-8 CSV file."
  );
}
