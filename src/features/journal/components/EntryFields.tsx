import type { ReactNode } from "react";
import { useFormState, useWatch, type Control } from "react-hook-form";

import { Badge } from "@/components/Badge";
import { toOptions } from "@/components/controls/options";
import { ChoiceField } from "@/components/forms/ChoiceField";
import { FieldRow } from "@/components/forms/Field";
import { TextField } from "@/components/forms/TextField";
import type { SchemaForm } from "@/components/forms/useSchemaForm";
import { Collapsible } from "@/components/layout/Collapsible";
import { Row } from "@/components/layout/Stack";
import { Caption } from "@/components/Text";
import type { LocalDate } from "@/domain/calendar";
import { calculateVpd, getBandPosition, VPD_BANDS } from "@/domain/climate";
import { formatDateTime } from "@/domain/dateText";
import type { LatestEntries } from "@/domain/entryPrefill";
import {
  MEASUREMENTS_BY_TYPE,
  NON_WATERING_KINDS,
  TECHNIQUES,
  WATER_KINDS,
  type EntryDraft,
  type EntryMeasurement,
  type LogEntry,
  type WaterKind
} from "@/domain/logEntry";
import type { Plant, Stage } from "@/domain/plant";
import type { Project } from "@/domain/project";
import { getProjectProgress } from "@/domain/projectProgress";
import { joinParts } from "@/domain/text";
import { useToday, useUnits } from "@/state/hooks";

import { MeasurementField } from "./MeasurementField";
import { WaterFields } from "./WaterFields";

const PRIMARY_MEASUREMENTS: EntryMeasurement[] = [
  "tempC",
  "humidityPct",
  "waterMl",
  "ph",
  "ecMs"
];

interface Props {
  form: SchemaForm<EntryDraft>;
  project: Project;
  plants: Plant[];
  prefillSources: LatestEntries;
}

function describeSource(
  { at, waterKind }: LogEntry,
  hasMix: boolean,
  today: LocalDate
): string {
  const time = formatDateTime(at, today);
  if (hasMix) return `Values the mix lacks are from ${time}`;
  return joinParts(`From ${time}`, waterKind && WATER_KINDS[waterKind]);
}

/** The fields of the selected entry type, with the rarely used ones collapsed. */
export function EntryFields({
  form: { control, getFieldState, setValue },
  project,
  plants,
  prefillSources
}: Props): ReactNode {
  const today = useToday();
  const [type, plantIds, mixId] = useWatch({
    control,
    name: ["type", "plantIds", "mixId"]
  });
  const { errors } = useFormState({ control });
  const source = prefillSources[type];
  const extraMeasurements = MEASUREMENTS_BY_TYPE[type].filter(
    (name) => !PRIMARY_MEASUREMENTS.includes(name)
  );
  const { stage } = getProjectProgress(
    project,
    plants.filter(({ id }) => plantIds.includes(id)),
    today
  );
  const noteField = <TextField control={control} name="note" label="Note" multiline />;

  function clearPrefilledAmount(kind: WaterKind): void {
    if (NON_WATERING_KINDS.includes(kind) && !getFieldState("waterMl").isDirty)
      setValue("waterMl", null);
  }

  return (
    <>
      {type === "climate" && (
        <FieldRow compact>
          <MeasurementField control={control} name="tempC" />
          <MeasurementField control={control} name="humidityPct" />
        </FieldRow>
      )}
      {type === "water" && <WaterFields control={control} plantCount={plantIds.length} />}
      {type === "training" && (
        <ChoiceField
          control={control}
          name="technique"
          label="Technique"
          options={toOptions(TECHNIQUES)}
        />
      )}
      {type === "note" && noteField}
      {(source || type === "climate") && (
        <Row wrap spread>
          <Caption>
            {source && describeSource(source, type === "water" && mixId !== null, today)}
          </Caption>
          {type === "climate" && <LiveVpd control={control} stage={stage} />}
        </Row>
      )}
      <Collapsible
        label={type === "water" ? "Kind, runoff and more" : "More details"}
        hasError={"note" in errors || extraMeasurements.some((name) => name in errors)}
      >
        {type === "water" && (
          <ChoiceField
            control={control}
            name="waterKind"
            label="Kind"
            options={toOptions(WATER_KINDS)}
            onSelect={clearPrefilledAmount}
            optional
          />
        )}
        <FieldRow compact>
          {extraMeasurements.map((name) => (
            <MeasurementField key={name} control={control} name={name} />
          ))}
        </FieldRow>
        {type !== "note" && noteField}
      </Collapsible>
    </>
  );
}

function LiveVpd({
  control,
  stage
}: {
  control: Control<EntryDraft>;
  stage: Stage | null;
}): ReactNode {
  const [tempC, humidityPct] = useWatch({ control, name: ["tempC", "humidityPct"] });
  const units = useUnits();
  const vpd = calculateVpd({ tempC, humidityPct });
  if (vpd === null) return null;

  const band = stage && VPD_BANDS[stage];
  const position = band && getBandPosition(vpd, band);
  return (
    <Badge
      label={joinParts(`VPD ${units.formatValue("vpd", vpd)}`, position)}
      tone={!position || position === "in range" ? "good" : "caution"}
    />
  );
}
