import { getDayOfYear } from "date-fns/getDayOfYear";

import { parseLocalDate, type LocalDate } from "./calendar";

const RADIANS_PER_DEGREE = Math.PI / 180;
const AXIAL_TILT_DEGREES = 23.44;

export function calculateDaylightHours(latitude: number, date: LocalDate): number {
  const dayOfYear = getDayOfYear(parseLocalDate(date));
  const declination =
    AXIAL_TILT_DEGREES * Math.sin((360 / 365) * (284 + dayOfYear) * RADIANS_PER_DEGREE);
  const cosine =
    -Math.tan(latitude * RADIANS_PER_DEGREE) * Math.tan(declination * RADIANS_PER_DEGREE);
  // A cosine outside [-1, 1] is a polar day or a polar night.
  const hourAngle = Math.acos(Math.min(1, Math.max(-1, cosine))) / RADIANS_PER_DEGREE;
  return (2 / 15) * hourAngle;
}

/** Returns mol/m² per day for a `ppfd` in µmol/m²/s. */
export function calculateDailyLightIntegral(ppfd: number, lightHours: number): number {
  return ppfd * lightHours * 0.0036;
}
