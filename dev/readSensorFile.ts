// Usage: npm run --silent read-sensor-file -- FILE
import { format } from "date-fns/format";
import { openAsBlob } from "node:fs";

import { ProgressTracker } from "@/services/progressTracker";
import { readSensorFile } from "@/services/sensorFiles";

import { createBlobReader } from "./standIns/blobReader";

const LOCAL_TIME_FORMAT = "yyyy-MM-dd'T'HH:mm:ss";

try {
  const reader = createBlobReader(await openAsBlob(process.argv[2] ?? ""));
  const result = await readSensorFile(reader, { channelIndex: 0 }, new ProgressTracker());
  if ("question" in result) throw new Error(`Ambiguous file. ${result.question.prompt}`);

  const { total, firstAt, lastAt } = result.data;
  console.log(
    JSON.stringify({
      readings: total.count,
      first: format(firstAt, LOCAL_TIME_FORMAT),
      last: format(lastAt, LOCAL_TIME_FORMAT),
      meanTempC: Number((total.tempC.sum / total.count).toFixed(2)),
      meanHumidityPct: Number((total.humidityPct.sum / total.count).toFixed(2))
    })
  );
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
