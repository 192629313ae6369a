export interface WaterProfile {
  id: string;
  name: string;
  baseEc: number;
  ph: number | null;
}

/** Used by a mix that has no water profile. */
export const PURE_WATER = { name: "Pure water", baseEc: 0 };
