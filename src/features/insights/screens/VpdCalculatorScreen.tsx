import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";

import { Notice } from "@/components/feedback/Notice";
import { FieldRow } from "@/components/forms/Field";
import { NumberField } from "@/components/forms/NumberField";
import { ResultCard } from "@/components/layout/ResultCard";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Tile, Tiles } from "@/components/layout/Tiles";
import { Caption } from "@/components/Text";
import {
  calculateDeficit,
  calculateDewPoint,
  calculateLeafVpd,
  getBandPosition,
  VPD_BANDS
} from "@/domain/climate";
import { isNumber } from "@/domain/numberInput";
import { useUnits } from "@/state/hooks";

const CONDENSATION_MARGIN_C = 2;

export function VpdCalculatorScreen(): ReactNode {
  const { control } = useForm<
    Record<"tempC" | "humidityPct" | "leafOffsetC", number | null>,
    unknown
  >({ defaultValues: { tempC: 25, humidityPct: 60, leafOffsetC: 0 } });
  const { tempC, humidityPct, leafOffsetC } = useWatch({ control });

  return (
    <Screen overline="Calculator" title="VPD and dew point">
      <ScrollBody>
        <FieldRow compact>
          <NumberField
            control={control}
            name="tempC"
            label="Air temperature"
            quantity="temperature"
          />
          <NumberField
            control={control}
            name="humidityPct"
            label="Humidity"
            quantity="percent"
          />
        </FieldRow>
        <NumberField
          control={control}
          name="leafOffsetC"
          label="Leaf offset"
          quantity="leafOffset"
          hint="Negative when leaves are cooler than the air."
        />
        {isNumber(tempC) && isNumber(humidityPct) && !Number.isNaN(leafOffsetC) ? (
          <VpdResult
            tempC={tempC}
            humidityPct={humidityPct}
            leafOffsetC={leafOffsetC ?? 0}
          />
        ) : (
          <Notice tone="info" message="Enter a valid temperature, humidity and offset." />
        )}
      </ScrollBody>
    </Screen>
  );
}

function VpdResult({
  tempC,
  humidityPct,
  leafOffsetC
}: Record<"tempC" | "humidityPct" | "leafOffsetC", number>): ReactNode {
  const units = useUnits();
  const vpd = calculateLeafVpd(tempC, humidityPct, leafOffsetC);
  const dewPointC = calculateDewPoint(tempC, humidityPct);
  const suitedStage = Object.entries(VPD_BANDS).find(
    ([, band]) => getBandPosition(vpd, band) === "in range"
  )?.[0];

  return (
    <ResultCard
      label="Leaf VPD"
      value={vpd.toFixed(2)}
      unit="kPa"
      status={
        suitedStage
          ? { label: `Suits ${suitedStage}`, tone: "good" }
          : { label: "Outside the guide", tone: "caution" }
      }
    >
      <Tiles>
        <Tile
          label="Air VPD"
          value={units.formatValue("vpd", calculateDeficit(tempC, humidityPct))}
        />
        <Tile
          label="Dew point"
          value={units.formatValue("temperature", isNumber(dewPointC) ? dewPointC : null)}
        />
      </Tiles>
      {tempC + leafOffsetC - dewPointC < CONDENSATION_MARGIN_C && (
        <Notice
          tone="caution"
          message="Leaves are close to the dew point, which invites mould. Lower the humidity or add warmth."
        />
      )}
      <Caption>
        Guide, in kPa:{" "}
        {Object.entries(VPD_BANDS)
          .map(([stage, { min, max }]) => `${stage} ${min}–${max}`)
          .join(", ")}
        .
      </Caption>
    </ResultCard>
  );
}
