import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";

import { FieldRow } from "@/components/forms/Field";
import { NumberField } from "@/components/forms/NumberField";
import { ResultCard } from "@/components/layout/ResultCard";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Caption } from "@/components/Text";
import { calculateDailyLightIntegral } from "@/domain/daylight";
import { isNumber } from "@/domain/numberInput";
import { MISSING_VALUE } from "@/domain/text";
import { formatDecimal } from "@/domain/units";

export function DailyLightScreen(): ReactNode {
  const { control } = useForm<Record<"ppfd" | "lightHours", number | null>, unknown>({
    defaultValues: { ppfd: 600, lightHours: 12 }
  });
  const { ppfd, lightHours } = useWatch({ control });

  return (
    <Screen overline="Calculator" title="Daily light integral">
      <ScrollBody>
        <FieldRow>
          <NumberField control={control} name="ppfd" label="PPFD" quantity="ppfd" />
          <NumberField
            control={control}
            name="lightHours"
            label="Light hours"
            quantity="lightHours"
          />
        </FieldRow>
        <ResultCard
          label="Light in a day"
          value={
            isNumber(ppfd) && isNumber(lightHours)
              ? formatDecimal(calculateDailyLightIntegral(ppfd, lightHours), 2)
              : MISSING_VALUE
          }
          unit="mol/m²"
        >
          <Caption>
            Use the average PPFD across the canopy, from a meter or the light maker’s
            chart.
          </Caption>
        </ResultCard>
      </ScrollBody>
    </Screen>
  );
}
