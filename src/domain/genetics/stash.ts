import type { LocalDate } from "../calendar";
import { UserFacingError } from "../errors";
import { formatCount } from "../text";
import { formatDecimal } from "../units";

export const LOT_KINDS = { seed: "Seeds", pollen: "Pollen" };

export interface StashLot {
  id: string;
  kind: keyof typeof LOT_KINDS;
  strainId: string;
  /** A count of seeds, or grams of pollen. */
  quantity: number;
  acquired: LocalDate;
  storage: string;
}

export interface LotSummary extends StashLot {
  strainName: string;
}

const POLLEN_PER_USE_MG = 10;

/** Pollen arithmetic uses integers, so ten uses of 0.1 g leave exactly 0. */
function toMilligrams(grams: number): number {
  return Math.round(grams * 1000);
}

export function hasPollenForUse(lot: StashLot): boolean {
  return toMilligrams(lot.quantity) >= POLLEN_PER_USE_MG;
}

export function deductPollen(lot: StashLot): StashLot {
  return {
    ...lot,
    quantity: Math.max(0, toMilligrams(lot.quantity) - POLLEN_PER_USE_MG) / 1000
  };
}

export function deductSeeds(lot: StashLot, seedCount: number): StashLot {
  if (seedCount > lot.quantity)
    throw new UserFacingError(`This lot has only ${formatLotQuantity(lot)}.`);
  return { ...lot, quantity: lot.quantity - seedCount };
}

export function formatLotQuantity({ kind, quantity }: StashLot): string {
  return kind === "seed"
    ? formatCount(quantity, "seed")
    : `${formatDecimal(quantity, 3)} g`;
}
