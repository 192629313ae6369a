import { createStrain, type Strain } from "@/domain/strain";
import type { Repositories } from "@/storage/repositories";

import type { DemoContext } from "./context";

export type DemoStrains = Record<"lemonDrift" | "nightPine" | "pocketSun", Strain>;

export async function addDemoStrains(
  { strains }: Repositories,
  { createId }: DemoContext
): Promise<DemoStrains> {
  async function addStrain(name: string, details: Partial<Strain>): Promise<Strain> {
    const strain = { ...createStrain(createId(), name), ...details };
    await strains.save(strain);
    return strain;
  }

  const citron = await addStrain("Citron", { type: "sativa", floweringDays: 77 });
  const oldFuel = await addStrain("Old Fuel", { type: "hybrid", floweringDays: 63 });
  const highland = await addStrain("Highland", { type: "indica", floweringDays: 52 });
  const sourPeel = await addStrain("Sour Peel", {
    type: "hybrid",
    floweringDays: 70,
    motherId: citron.id,
    fatherId: oldFuel.id
  });
  const nightPine = await addStrain("Night Pine", {
    type: "indica",
    floweringDays: 60,
    motherId: highland.id,
    fatherId: oldFuel.id
  });
  return {
    nightPine,
    lemonDrift: await addStrain("Lemon Drift", {
      type: "hybrid",
      floweringDays: 63,
      breeder: "Own cross",
      motherId: sourPeel.id,
      fatherId: nightPine.id
    }),
    pocketSun: await addStrain("Pocket Sun", { type: "auto", floweringDays: 80 })
  };
}
