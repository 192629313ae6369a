import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/feedback/Notice";
import { NumberField } from "@/components/forms/NumberField";
import { USER_EDIT, type SchemaForm } from "@/components/forms/useSchemaForm";
import { Card } from "@/components/layout/Card";
import type { LatitudeResult } from "@/device/location";
import { calculateDaylightHours } from "@/domain/daylight";
import { isNumber } from "@/domain/numberInput";
import type { ProjectValues } from "@/domain/validation/grows";
import { useDevice, useToday } from "@/state/hooks";

const FAILURE_MESSAGES = {
  denied: "Cloche isn't allowed to read your location. Type the latitude instead.",
  unavailable: "Your location couldn't be read. Type the latitude instead."
};

export function LatitudeField({ form }: { form: SchemaForm<ProjectValues> }): ReactNode {
  const { locator } = useDevice();
  const today = useToday();
  const latitude = useWatch({ control: form.control, name: "latitude" });
  const [status, setStatus] = useState<LatitudeResult["status"] | "reading" | null>(null);

  async function readLatitude(): Promise<void> {
    setStatus("reading");
    const result = await locator.readLatitude();
    setStatus(result.status);
    if (result.status === "read") form.setValue("latitude", result.latitude, USER_EDIT);
  }

  return (
    <>
      <NumberField
        control={form.control}
        name="latitude"
        label="Latitude"
        quantity="latitude"
        hint="Negative south of the equator. It never appears on an export."
      />
      <Button
        variant="outlined"
        icon="crosshairs-gps"
        label={status === "reading" ? "Reading location…" : "Use my location once"}
        disabled={status === "reading"}
        onPress={readLatitude}
      />
      {(status === "denied" || status === "unavailable") && (
        <Notice tone="caution" message={FAILURE_MESSAGES[status]} />
      )}
      {isNumber(latitude) && (
        <Card
          highlighted
          overline="Daylight today"
          title={`${calculateDaylightHours(latitude, today).toFixed(1)} h`}
        />
      )}
    </>
  );
}
