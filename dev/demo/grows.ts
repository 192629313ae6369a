import { createEquipment, type Equipment } from "@/domain/equipment";
import { createPlant, type Plant, type Stage } from "@/domain/plant";
import { createProject, type Project } from "@/domain/project";
import { replaceStageHistory } from "@/domain/stageHistory";
import type { Strain } from "@/domain/strain";
import type { Repositories } from "@/storage/repositories";

import type { DemoContext } from "./context";
import type { DemoStrains } from "./strains";

export interface DemoGrows
  extends
    Record<"flowerTent" | "vegShelf" | "balcony", Project>,
    Record<"lemon1" | "lemon2" | "pine4" | "pine3" | "lastLemon" | "pocketSun", Plant> {
  vegPlants: Plant[];
}

export async function addDemoGrows(
  { projects, plants, equipment }: Repositories,
  { createId, getDate }: DemoContext,
  strains: DemoStrains
): Promise<DemoGrows> {
  async function addProject(
    name: string,
    startOffset: number,
    details: Partial<Project>
  ): Promise<Project> {
    const project = {
      ...createProject(createId(), getDate(startOffset)),
      name,
      ...details
    };
    await projects.save(project);
    return project;
  }

  async function addPlant(
    project: Project,
    name: string,
    strain: Strain,
    stageOffsets: Partial<Record<Stage, number>>,
    details: Partial<Plant> = {}
  ): Promise<Plant> {
    const changes = Object.entries(stageOffsets).map(([stage, offset]) => ({
      stage: stage as Stage,
      date: getDate(offset)
    }));
    const plant = replaceStageHistory(
      {
        ...createPlant(createId(), project.id),
        name,
        strainId: strain.id,
        germDate: changes[0]?.date ?? null,
        ...details
      },
      changes
    );
    await plants.save(plant);
    return plant;
  }

  const flowerTent = await addProject("Flower tent", -135, {
    lightHours: 12,
    perpetual: true,
    lightChanges: [{ date: getDate(-85), fromHours: 18, toHours: 12 }]
  });
  const vegShelf = await addProject("Veg shelf", -140, { perpetual: true });
  const balcony = await addProject("Balcony", -240, {
    environment: "outdoor",
    latitude: 47.4,
    lightHours: null,
    archived: true
  });

  const setup: Partial<Equipment>[] = [
    {
      kind: "light",
      name: "LED board",
      watts: 240,
      notes: "45 cm above the canopy, dimmed to 90 %."
    },
    { kind: "exhaust", name: "Inline fan and filter", airflowM3h: 350, watts: 38 },
    { kind: "substrate", name: "Coco and perlite" },
    { kind: "pot", name: "Fabric pots", volumeL: 11 }
  ];
  for (const item of setup)
    await equipment.save({ ...createEquipment(createId(), flowerTent.id), ...item });

  const lemon1 = await addPlant(flowerTent, "Lemon 1", strains.lemonDrift, {
    seedling: -64,
    veg: -52,
    flower: -22
  });
  return {
    flowerTent,
    vegShelf,
    balcony,
    lemon1,
    lemon2: await addPlant(flowerTent, "Lemon 2", strains.lemonDrift, {
      veg: -38,
      flower: -10
    }),
    pine4: await addPlant(flowerTent, "Pine 4", strains.nightPine, {
      seedling: -95,
      veg: -84,
      flower: -51
    }),
    pine3: await addPlant(flowerTent, "Pine 3", strains.nightPine, {
      seedling: -108,
      veg: -97,
      flower: -65,
      drying: -5
    }),
    lastLemon: await addPlant(flowerTent, "Lemon, first run", strains.lemonDrift, {
      seedling: -132,
      veg: -120,
      flower: -85,
      drying: -20,
      done: -9
    }),
    pocketSun: await addPlant(balcony, "Pocket Sun", strains.pocketSun, {
      seedling: -240,
      veg: -228,
      flower: -208,
      drying: -158,
      done: -148
    }),
    vegPlants: [
      await addPlant(vegShelf, "Pine 5", strains.nightPine, { seedling: -29, veg: -17 }),
      await addPlant(vegShelf, "Pine 6", strains.nightPine, { seedling: -29, veg: -15 }),
      await addPlant(vegShelf, "Lemon 3", strains.lemonDrift, { seedling: -6 })
    ]
  };
}
