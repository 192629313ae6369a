import type { Device } from "@/device";
import { createServices } from "@/services";

import { createDemoContext } from "./context";
import { addDemoGrows } from "./grows";
import { addDemoJournal } from "./journal";
import { addDemoStrains } from "./strains";

export async function loadDemoDiary(device: Device): Promise<void> {
  const { storage } = createServices(device);
  const context = createDemoContext(device);
  await storage.open();
  await storage.write(async (repositories) => {
    const strains = await addDemoStrains(repositories, context);
    const grows = await addDemoGrows(repositories, context, strains);
    await addDemoJournal(repositories, context, grows);
  });
}
