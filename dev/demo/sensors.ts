import { ProgressTracker } from "@/services/progressTracker";
import { readSensorFile } from "@/services/sensorFiles";
import type { Repositories } from "@/storage/repositories";

import { createBlobReader } from "../standIns/blobReader";
import type { DemoContext } from "./context";
import type { DemoGrows } from "./grows";

export async function addDemoSensors(
  { sensors }: Repositories,
  { createId, getInstant }: DemoContext,
  { vegShelf }: DemoGrows
): Promise<void> {
  const lines = ["Time,Temperature (°C),Humidity (%)"];
  for (let hour = -28 * 24; hour < 0; hour++) {
    const dayCycle = Math.sin(((hour % 24) / 24) * 2 * Math.PI);
    lines.push(
      [
        getInstant(0, hour),
        24 + 1.5 * dayCycle,
        67 - 2 * dayCycle + 4 * Math.sin(hour / 70)
      ].join()
    );
  }
  const result = await readSensorFile(
    createBlobReader(new Blob([lines.join("\n")])),
    {},
    new ProgressTracker()
  );
  if ("data" in result)
    await sensors.addImport(
      { id: createId(), projectId: vegShelf.id, name: "hygrometer.csv" },
      result.data
    );
}
