import type { UnitSettings } from "./settings";

const LITRES_PER_GALLON = 3.785411784;

/** A display unit: displayed value = metric value × `scale` + `offset`. */
export interface Unit {
  label: string;
  decimals: number;
  scale?: number;
  offset?: number;
}

/** A metric unit, its valid range, and the unit that each setting replaces it with. */
interface QuantityDefinition extends Unit {
  min: number;
  max: number;
  alternatives?: Partial<Record<UnitSettings[keyof UnitSettings], Unit>>;
}

const DEFINITIONS = {
  temperature: {
    label: "°C",
    decimals: 1,
    min: -20,
    max: 60,
    alternatives: { fahrenheit: { label: "°F", decimals: 1, scale: 1.8, offset: 32 } }
  },
  leafOffset: {
    label: "°C",
    decimals: 1,
    min: -10,
    max: 10,
    alternatives: { fahrenheit: { label: "°F", decimals: 1, scale: 1.8 } }
  },
  vpd: { label: "kPa", decimals: 2, min: 0, max: 20 },
  ppfd: { label: "µmol/m²/s", decimals: 0, min: 0, max: 3000 },
  percent: { label: "%", decimals: 1, min: 0, max: 100 },
  ph: { label: "", decimals: 2, min: 0, max: 14 },
  ec: {
    label: "mS/cm",
    decimals: 2,
    min: 0,
    max: 10,
    alternatives: {
      ppm500: { label: "ppm (500)", decimals: 0, scale: 500 },
      ppm700: { label: "ppm (700)", decimals: 0, scale: 700 }
    }
  },
  waterAmount: {
    label: "ml",
    decimals: 0,
    min: 0,
    max: 100_000,
    alternatives: {
      gallons: { label: "gal", decimals: 2, scale: 0.001 / LITRES_PER_GALLON }
    }
  },
  volume: {
    label: "L",
    decimals: 2,
    min: 0,
    max: 10_000,
    alternatives: { gallons: { label: "gal", decimals: 2, scale: 1 / LITRES_PER_GALLON } }
  },
  height: {
    label: "cm",
    decimals: 1,
    min: 0,
    max: 900,
    alternatives: { gallons: { label: "in", decimals: 1, scale: 1 / 2.54 } }
  },
  airflow: {
    label: "m³/h",
    decimals: 0,
    min: 0,
    max: 50_000,
    alternatives: { gallons: { label: "CFM", decimals: 0, scale: 1 / 1.69901079552 } }
  },
  power: { label: "W", decimals: 0, min: 0, max: 50_000 },
  latitude: { label: "°", decimals: 4, min: -90, max: 90 },
  lightHours: { label: "h", decimals: 1, min: 0, max: 24 },
  liquidDose: {
    label: "ml/L",
    decimals: 2,
    min: 0,
    max: 200,
    alternatives: { gallons: { label: "ml/gal", decimals: 2, scale: LITRES_PER_GALLON } }
  },
  dryDose: {
    label: "g/L",
    decimals: 2,
    min: 0,
    max: 200,
    alternatives: { gallons: { label: "g/gal", decimals: 2, scale: LITRES_PER_GALLON } }
  },
  liquidStock: { label: "ml", decimals: 0, min: 0, max: 1_000_000 },
  dryStock: { label: "g", decimals: 0, min: 0, max: 1_000_000 },
  strength: { label: "mS/cm per ml/L", decimals: 3, min: 0, max: 10 },
  days: { label: "days", decimals: 0, min: 1, max: 730 },
  seedCount: { label: "seeds", decimals: 0, min: 0, max: 100_000 },
  pollenMass: { label: "g", decimals: 3, min: 0, max: 500 },
  score: { label: "of 10", decimals: 1, min: 0, max: 10 },
  weight: { label: "g", decimals: 1, min: 0, max: 100_000 },
  burpInterval: { label: "h", decimals: 0, min: 1, max: 720 },
  weeks: { label: "weeks", decimals: 0, min: 1, max: 52 },
  itemCount: { label: "", decimals: 0, min: 1, max: 100 }
} satisfies Record<string, QuantityDefinition>;

export type Quantity = keyof typeof DEFINITIONS;

export const QUANTITIES: Record<Quantity, QuantityDefinition> = DEFINITIONS;
