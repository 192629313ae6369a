import Papa from "papaparse";

import { calculateDeficit } from "../climate";
import type { ClimateMeans } from "../periodSummary";
import { QUANTITIES } from "../quantities";
import type { SensorChannel, SensorLayout, TemperatureUnit } from "./layout";
import { isSameHour, parseTimestamp, type Timestamp } from "./timestamp";

const MIN_TEMP_C = -50;
const MAX_TEMP_C = 80;
const NUMBER_WITH_UNIT =
  /^["\s]*([+-]?\d+(?:[.,]\d+)?(?:e[+-]?\d+)?)\s*(?:%|°?[cf])?["\s]*$/i;
/** Splits a timestamp around its minutes and seconds. */
const HOUR_AFFIXES = /^([^:]*\d:)[\d:.,]*(.*)$/;

export interface Statistics {
  sum: number;
  min: number;
  max: number;
}

export type ReadingStatistics = Record<keyof ClimateMeans, Statistics> & {
  count: number;
};

/** Consecutive rows within one clock hour. */
export interface RowGroup extends ReadingStatistics {
  first: Timestamp;
  firstText: string;
  lastText: string;
}

interface OpenGroup {
  prefix: string;
  suffix: string;
  first: Timestamp;
  firstText: string;
  lastText: string;
  temperatures: number[];
  humidities: number[];
  deficits: number[];
}

function parseReading(cell: string | undefined): number {
  // `Number` handles almost every cell. It returns 0 for a blank one, so 0 is parsed again.
  const value = Number(cell);
  if (value) return value;
  return Number(
    NUMBER_WITH_UNIT.exec(cell?.normalize("NFKC").replace("−", "-") ?? "")?.[1]?.replace(
      ",",
      "."
    )
  );
}

function summarizeValues(values: number[]): Statistics {
  let sum = 0;
  let min = Infinity;
  let max = -Infinity;
  for (let index = 0; index < values.length; index++) {
    const value = values[index] as number;
    sum += value;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return { sum, min, max };
}

/**
 * Reduces rows to hourly groups. Parsing each timestamp would dominate without a JIT, so a
 * row joins the open group when its timestamp differs only in the minutes and seconds.
 */
export class SensorScanner {
  skippedRowCount = 0;
  firstSkippedRow = "";
  private readonly groups: RowGroup[] = [];
  private openGroup: OpenGroup | null = null;
  private remainingHeaderRows: number;

  constructor(
    private readonly layout: SensorLayout,
    private readonly channel: SensorChannel,
    private readonly unit: TemperatureUnit
  ) {
    this.remainingHeaderRows = layout.headerIndex + 1;
  }

  /** `text` holds whole lines that end in "\n". */
  addLines(text: string): void {
    const { delimiter, columnCount, timestampIndex, timeIndex } = this.layout;
    const { temperatureIndex, humidityIndex } = this.channel;
    const { scale = 1, offset = 0 } =
      QUANTITIES.temperature.alternatives?.[this.unit] ?? {};
    const rows = Papa.parse<string[]>(text, { delimiter, newline: "\n" }).data;
    this.remainingHeaderRows -= rows.splice(0, this.remainingHeaderRows).length;

    for (const row of rows) {
      const tempC = (parseReading(row[temperatureIndex]) - offset) / scale;
      const humidityPct = parseReading(row[humidityIndex]);
      // A cell beyond the header's columns means that the row was split in the wrong places.
      const isValid =
        tempC >= MIN_TEMP_C &&
        tempC <= MAX_TEMP_C &&
        humidityPct >= 0 &&
        humidityPct <= 100 &&
        !row[columnCount]?.trim();
      const timestampText =
        timeIndex === null
          ? (row[timestampIndex] ?? "")
          : `${row[timestampIndex]} ${row[timeIndex]}`;

      const group = isValid && this.findGroup(timestampText);
      if (group) {
        group.lastText = timestampText;
        group.temperatures.push(tempC);
        group.humidities.push(humidityPct);
        group.deficits.push(calculateDeficit(tempC, humidityPct));
      } else if (row.join("").trim() !== "") {
        this.skippedRowCount += 1;
        this.firstSkippedRow ||= row.join(delimiter).slice(0, 80);
      }
    }
  }

  finish(): RowGroup[] {
    this.closeGroup();
    return this.groups;
  }

  private findGroup(text: string): OpenGroup | null {
    const { openGroup } = this;
    if (openGroup && text.startsWith(openGroup.prefix) && text.endsWith(openGroup.suffix))
      return openGroup;

    const first = parseTimestamp(text);
    if (!first) return null;
    if (openGroup && isSameHour(first, openGroup.first)) return openGroup;

    const [, prefix = text, suffix = text] = HOUR_AFFIXES.exec(text) ?? [];
    this.closeGroup();
    this.openGroup = {
      prefix,
      suffix,
      first,
      firstText: text,
      lastText: text,
      temperatures: [],
      humidities: [],
      deficits: []
    };
    return this.openGroup;
  }

  private closeGroup(): void {
    if (!this.openGroup) return;
    const { first, firstText, lastText, temperatures, humidities, deficits } =
      this.openGroup;
    this.groups.push({
      first,
      firstText,
      lastText,
      count: temperatures.length,
      tempC: summarizeValues(temperatures),
      humidityPct: summarizeValues(humidities),
      vpdKpa: summarizeValues(deficits)
    });
    this.openGroup = null;
  }
}
