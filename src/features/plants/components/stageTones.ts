import type { Stage } from "@/domain/plant";
import type { Tone } from "@/theme/palette";

export const STAGE_TONES: Record<Stage, Tone> = {
  seedling: "good",
  veg: "good",
  flower: "caution",
  drying: "info",
  done: "muted",
  dead: "muted"
};
