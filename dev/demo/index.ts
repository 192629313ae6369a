import type { Device } from "@/device";
import { createServices } from "@/services";

import { addDemoBreeding } from "./breeding";
import { addDemoCare } from "./care";
import { createDemoContext } from "./context";
import { addDemoGrows } from "./grows";
import { addDemoHarvest } from "./harvest";
import { addDemoJournal } from "./journal";
import { addDemoLab } from "./lab";
import { addDemoPhotos } from "./photos";
import { addDemoSensors } from "./sensors";
import { addDemoStrains } from "./strains";

export async function loadDemoDiary(device: Device): Promise<void> {
  const services = createServices(device);
  const { storage } = services;
  const context = createDemoContext(device);
  await storage.open();

  const strains = await storage.write((repositories) =>
    addDemoStrains(repositories, context)
  );
  const grows = await storage.write((repositories) =>
    addDemoGrows(repositories, context, strains)
  );
  await storage.write(async (repositories) => {
    await addDemoJournal(repositories, context, grows);
    await addDemoLab(repositories, context, grows);
    await addDemoSensors(repositories, context, grows);
    await addDemoHarvest(repositories, context, grows);
    await addDemoBreeding(repositories, context, strains, grows);
    await addDemoCare(repositories, context, grows);
  });
  await addDemoPhotos(services, context, grows);
}
