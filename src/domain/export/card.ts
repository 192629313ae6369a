import { getWeekNumber, type DateRange, type LocalDate } from "../calendar";
import { formatDate } from "../dateText";
import { describeEquipment, type Equipment } from "../equipment";
import { calculateYield } from "../harvest/yield";
import { TECHNIQUES } from "../logEntry";
import type { PeriodSummary } from "../periodSummary";
import { isActive, type Plant, type PlantSummary } from "../plant";
import { getPlantProgress } from "../plantProgress";
import { ENVIRONMENTS, type Project } from "../project";
import { getProjectProgress } from "../projectProgress";
import { formatCount, joinParts, type Figure } from "../text";
import type { Units } from "../units";

export const CARD_TOGGLES = {
  climate: "Climate badge",
  setup: "Setup info",
  photo: "Photo",
  projectName: "Grow's name",
  yield: "Dry yield",
  note: "Latest note",
  dates: "Calendar dates"
};
export type CardToggles = Record<keyof typeof CARD_TOGGLES, boolean>;

/** What could identify a grower starts off. */
export const DEFAULT_CARD_TOGGLES: CardToggles = {
  climate: true,
  setup: true,
  photo: true,
  projectName: false,
  yield: false,
  note: false,
  dates: false
};

export interface CardData {
  project: Project;
  plants: PlantSummary[];
  equipment: Equipment[];
  range: DateRange;
  summary: PeriodSummary;
  note: string;
  /** The photos to choose from, newest first. */
  photoIds: string[];
}

/** All that the image and the Markdown may show. An empty string is omitted. */
export interface UpdateCard {
  overline: string;
  title: string;
  subtitle: string;
  climate: Figure[];
  details: string[];
  note: string;
  photoId: string | null;
}

const MAX_TITLE_STRAINS = 2;

function describeStrains(plants: PlantSummary[]): string {
  const names = [...new Set(plants.flatMap(({ strain }) => strain?.name ?? []))];
  if (names.length > MAX_TITLE_STRAINS) return `${names[0]} and ${names.length - 1} more`;
  return names.join(" and ") || "Grow update";
}

function describeStage(plant: Plant | undefined, date: LocalDate): string {
  if (!plant) return "";
  const progress = getPlantProgress(plant, date);
  if (isActive(progress))
    return joinParts(
      progress.label,
      progress.stageDay > 0 && `week ${getWeekNumber(progress.stageDay)}`
    );
  return progress.flowerDay === null
    ? progress.label
    : `Ended on flower day ${progress.flowerDay}`;
}

function listClimateFigures(
  { tempC, humidityPct, vpdKpa, climateCount }: PeriodSummary,
  units: Units
): Figure[] {
  return [
    tempC !== null && {
      label: climateCount > 1 ? "Average" : "Air",
      value: units.formatValue("temperature", tempC)
    },
    humidityPct !== null && {
      label: "Humidity",
      value: `${Math.round(humidityPct)} %`
    },
    vpdKpa !== null && { label: "VPD", value: units.formatValue("vpd", vpdKpa) }
  ].filter((figure) => figure !== false);
}

function describeFeeding(
  { wateringCount, waterMl, ph, ecMs }: PeriodSummary,
  units: Units
): string {
  return joinParts(
    wateringCount > 0 && formatCount(wateringCount, "watering"),
    waterMl !== null && units.formatValue("volume", waterMl / 1000),
    ph !== null && `pH ${ph.toFixed(1)}`,
    ecMs !== null && units.formatValue("ec", ecMs)
  );
}

/** Daylight hours would reveal the latitude, so only an indoor light schedule is included. */
function describeSetup({ project, equipment, range }: CardData, units: Units): string {
  const { environment, lightChanges } = project;
  const lightHours =
    lightChanges.find(({ date }) => date > range.to)?.fromHours ?? project.lightHours;
  return joinParts(
    ENVIRONMENTS[environment],
    environment === "indoor" && lightHours !== null && `${lightHours} h light`,
    ...equipment.map((item) =>
      `${item.name} ${describeEquipment(item, units).replaceAll(" · ", ", ")}`.trim()
    )
  );
}

export function buildCard(
  data: CardData,
  toggles: CardToggles,
  photoId: string | null,
  units: Units
): UpdateCard {
  const { project, plants, range, summary } = data;
  const leadPlant =
    getProjectProgress(project, plants, range.to).leadPlant ??
    plants.find(({ harvestDate }) => harvestDate !== null) ??
    plants[0];
  const harvest = calculateYield(plants, []);
  const training = summary.techniques
    .map((technique) => TECHNIQUES[technique])
    .join(", ");

  return {
    overline: describeStage(leadPlant, range.to),
    title: describeStrains(leadPlant ? [leadPlant, ...plants] : []),
    subtitle: joinParts(
      toggles.projectName && project.name,
      toggles.dates &&
        [...new Set([range.from, range.to])].map((date) => formatDate(date)).join(" to ")
    ),
    climate: toggles.climate ? listClimateFigures(summary, units) : [],
    details: [
      toggles.yield && harvest
        ? `Yield: ${units.formatValue("weight", harvest.totalG)} dry`
        : "",
      describeFeeding(summary, units),
      training && `Training: ${training}`,
      toggles.setup ? describeSetup(data, units) : ""
    ].filter(Boolean),
    note: toggles.note ? data.note : "",
    photoId: toggles.photo
      ? (data.photoIds.find((id) => id === photoId) ?? data.photoIds[0] ?? null)
      : null
  };
}
