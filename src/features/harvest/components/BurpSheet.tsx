import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { FormSheet } from "@/components/forms/FormSheet";
import { NumberField } from "@/components/forms/NumberField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { Row } from "@/components/layout/Stack";
import { formatDateTime } from "@/domain/dateText";
import { JAR_HUMIDITY_BAND, type BurpEvent } from "@/domain/harvest/jar";
import { burpSchema } from "@/domain/validation/harvest";
import { useToday } from "@/state/hooks";

import { useDeleteBurpsMutation, useSaveBurpMutation } from "../queries";
import { HumidityBadge } from "./HumidityBadge";

export function BurpSheet({
  burp,
  onClose
}: {
  burp: BurpEvent;
  onClose: () => void;
}): ReactNode {
  const today = useToday();
  const [saveBurp] = useSaveBurpMutation();
  const [deleteBurps] = useDeleteBurpsMutation();
  const form = useSchemaForm(burpSchema, burp);
  const humidityPct = useWatch({ control: form.control, name: "humidityPct" });

  return (
    <FormSheet
      title={`Burped ${formatDateTime(burp.at, today)}`}
      form={form}
      onSave={(values) => saveBurp({ ...burp, ...values })}
      onClose={onClose}
      deletion={{
        name: "this burp",
        message: "The next one is then timed from the last that remains.",
        deleteRecord: () => deleteBurps([burp])
      }}
    >
      <NumberField
        control={form.control}
        name="humidityPct"
        label="Humidity in the jar"
        quantity="percent"
        hint={`Aim for ${JAR_HUMIDITY_BAND.min} to ${JAR_HUMIDITY_BAND.max} %. Above that, leave the lid off for longer.`}
      />
      <Row>
        <HumidityBadge humidityPct={humidityPct} />
      </Row>
    </FormSheet>
  );
}
