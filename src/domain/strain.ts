import { joinParts } from "./text";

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

/** "Hybrid · 63 days of flower" */
export function describeStrain({ type, floweringDays }: Strain): string {
  return joinParts(
    type === "unknown" ? "Type unknown" : STRAIN_TYPES[type],
    floweringDays !== null &&
      `${floweringDays} days ${type === "auto" ? "from seed" : "of flower"}`
  );
}
