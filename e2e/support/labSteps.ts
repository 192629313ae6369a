import type { AppDriver } from "./appDriver";

export async function addProduct(
  app: AppDriver,
  values: Record<string, string>,
  form = "Liquid"
) {
  await app.tap("Lab", "Shelf", "Add a product", form);
  await app.fill({ Size: "1000", ...values });
  await app.save();
}

export async function addWaterProfile(app: AppDriver, baseEc: string) {
  await app.tap("Lab", "Water", "Add a water profile");
  await app.fill({ Name: "Tap", "Base EC": baseEc });
  await app.save();
}

export async function addDose(app: AppDriver, product: string, dose: string) {
  await app.tap("Add product", product);
  await app.fill({ [`${product} dose`]: dose });
}
