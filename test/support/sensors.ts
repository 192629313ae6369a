import { ProgressTracker } from "@/services/progressTracker";
import { readSensorFile } from "@/services/sensorFiles";

import { createBytesReader } from "./memoryFiles";

export const SENSOR_HEADER = "Time,Temperature (°C),Humidity (%)";

export function readSensorLines(lines, answers = {}, lineEnd = "\n") {
  return readSensorFile(
    createBytesReader(Buffer.from(lines.join(lineEnd))),
    answers,
    new ProgressTracker()
  );
}
