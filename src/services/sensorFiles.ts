import type { ByteReader } from "@/device/files";
import { listKeys } from "@/domain/collections";
import { UserFacingError } from "@/domain/errors";
import { detectLayout, type TemperatureUnit } from "@/domain/sensors/layout";
import { SensorScanner, type RowGroup } from "@/domain/sensors/scanner";
import { buildSensorData, type SensorData } from "@/domain/sensors/sensorData";
import { DATE_ORDERS, inferDateOrder, type DateOrder } from "@/domain/sensors/timestamp";
import { TEMPERATURE_UNITS } from "@/domain/settings";

import type { ProgressTracker } from "./progressTracker";

const MAX_FILE_MEGABYTES = 100;
const CHUNK_LENGTH = 128 * 1024;

export interface SensorAnswers {
  channelIndex?: number;
  unit?: TemperatureUnit;
  dateOrder?: DateOrder;
}

/** Something that the file leaves open. Each option's value is the answer to add. */
export interface SensorQuestion {
  prompt: string;
  options: { label: string; value: SensorAnswers }[];
}

export type SensorResult = { question: SensorQuestion } | { data: SensorData };

function normalizeLineEnds(text: string): string {
  return text.replace(/\r\n?/g, "\n");
}

async function scanFile(
  reader: ByteReader,
  scanner: SensorScanner,
  tracker: ProgressTracker
): Promise<RowGroup[]> {
  const decoder = new TextDecoder();
  let partialLine = "";
  for (let offset = 0; offset < reader.size; offset += CHUNK_LENGTH) {
    await tracker.report("Reading the file", offset / reader.size);
    const text = normalizeLineEnds(
      decoder.decode(await reader.read(offset, CHUNK_LENGTH), { stream: true })
    );
    const endIndex = text.lastIndexOf("\n") + 1;
    if (endIndex > 0) {
      scanner.addLines(partialLine + text.slice(0, endIndex));
      partialLine = "";
    }
    partialLine += text.slice(endIndex);
  }
  scanner.addLines(partialLine);
  return scanner.finish();
}

/** Returns the file's readings, or the first question that `answers` does not settle. */
export async function readSensorFile(
  reader: ByteReader,
  answers: SensorAnswers,
  tracker: ProgressTracker
): Promise<SensorResult> {
  if (reader.size > MAX_FILE_MEGABYTES * 1e6)
    throw new UserFacingError(
      `The file is over ${MAX_FILE_MEGABYTES} MB. Export a shorter period.`
    );

  const layout = detectLayout(
    normalizeLineEnds(new TextDecoder().decode(await reader.read(0, CHUNK_LENGTH)))
  );
  const channel =
    layout.channels.length === 1
      ? layout.channels[0]
      : layout.channels[answers.channelIndex ?? -1];
  if (!channel) {
    return {
      question: {
        prompt: "Which sensor was in this grow?",
        options: layout.channels.map(({ name }, channelIndex) => ({
          label: name,
          value: { channelIndex }
        }))
      }
    };
  }

  const unit = channel.unit ?? answers.unit;
  if (!unit) {
    return {
      question: {
        prompt: `Is “${channel.name}” in °C or °F?`,
        options: listKeys(TEMPERATURE_UNITS).map((key) => ({
          label: TEMPERATURE_UNITS[key],
          value: { unit: key }
        }))
      }
    };
  }

  const scanner = new SensorScanner(layout, channel, unit);
  const groups = await scanFile(reader, scanner, tracker);
  const dateOrder = inferDateOrder(
    groups.map(({ first }) => first),
    answers.dateOrder ?? layout.dateOrder
  );
  if (!dateOrder) {
    return {
      question: {
        prompt: `In dates such as “${groups.at(-1)?.firstText}”, is the day or the month first?`,
        options: listKeys(DATE_ORDERS).map((key) => ({
          label: DATE_ORDERS[key],
          value: { dateOrder: key }
        }))
      }
    };
  }

  const data = buildSensorData(groups, dateOrder, scanner.skippedRowCount);
  if (data) return { data };
  throw new UserFacingError(
    scanner.firstSkippedRow === ""
      ? "The file has no readings."
      : `No row has a valid time, temperature and humidity under its header. The first is “${scanner.firstSkippedRow}”.`
  );
}
