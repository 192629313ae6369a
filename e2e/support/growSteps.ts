import type { AppDriver } from "./appDriver";

export async function createGrow(app: AppDriver, name = "Tent") {
  await app.tap("New grow");
  await app.fill({ Name: name });
  await app.save();
}

export async function addPlant(
  app: AppDriver,
  name: string,
  { count = 1, flowerStart = "", strain = "" } = {}
) {
  await app.tap("Add plants");
  await app.fill({ Name: name, "How many": String(count) });
  if (strain) {
    await app.tap(/^Strain:/);
    await app.fill({ "Find or name a strain": strain });
    await app.tap(`Create “${strain}”`);
    await app.getControl(`Strain: ${strain}`).waitFor();
  }
  if (flowerStart) await app.pickDate("Flowering start", flowerStart);
  await app.save();
}

export async function logEntry(
  app: AppDriver,
  type: string,
  values: Record<string, string>
) {
  await app.tap("Log", type);
  await app.fill(values);
  await app.save();
}
