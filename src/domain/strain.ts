export const STRAIN_TYPES = {
  indica: "Indica",
  sativa: "Sativa",
  hybrid: "Hybrid",
  auto: "Autoflower",
  unknown: "Unknown"
};

export interface Strain {
  id: string;
  name: string;
  type: keyof typeof STRAIN_TYPES;
  motherId: string | null;
  fatherId: string | null;
  breeder: string;
  /** Days from flowering start to harvest; from germination when `type` is "auto". */
  floweringDays: number | null;
}

export function createStrain(id: string, name = ""): Strain {
  return {
    id,
    name,
    type: "unknown",
    motherId: null,
    fatherId: null,
    breeder: "",
    floweringDays: null
  };
}
