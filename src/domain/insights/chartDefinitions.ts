import type { Quantity } from "../quantities";
import type { SeriesField } from "./series";

export interface ChartDefinition {
  title: string;
  quantity: Quantity;
  field: SeriesField;
  runoffField?: SeriesField;
}

export const CHART_DEFINITIONS: ChartDefinition[] = [
  { title: "VPD", quantity: "vpd", field: "vpdKpa" },
  { title: "Temperature", quantity: "temperature", field: "tempC" },
  { title: "Humidity", quantity: "percent", field: "humidityPct" },
  { title: "Feed EC", quantity: "ec", field: "ecMs", runoffField: "runoffEcMs" },
  { title: "Feed pH", quantity: "ph", field: "ph", runoffField: "runoffPh" },
  { title: "Reservoir EC", quantity: "ec", field: "reservoirEcMs" },
  { title: "Reservoir pH", quantity: "ph", field: "reservoirPh" },
  { title: "Water", quantity: "waterAmount", field: "waterMl" },
  { title: "Height", quantity: "height", field: "heightCm" }
];
