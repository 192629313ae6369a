import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/feedback/Notice";
import { useFeedback } from "@/components/feedback/useFeedback";
import { Card } from "@/components/layout/Card";
import { findTargetFactor, listUnknownStrengths, type MixPlan } from "@/domain/lab/mix";
import { planMix, type MixerValues } from "@/domain/lab/mixer";
import { formatAmount } from "@/domain/lab/nutrient";
import type { ShelfItem } from "@/domain/lab/stock";
import { isNumber } from "@/domain/numberInput";
import { QUANTITIES } from "@/domain/quantities";
import { joinParts } from "@/domain/text";

import type { Lab } from "../queries";
import { DoseList } from "./DoseList";
import type { MixerForm } from "./MixerSettings";

interface Props {
  form: MixerForm;
  lab: Lab;
  values: MixerValues;
  plan: MixPlan;
}

export function MixerDoses({ form, lab, values, plan }: Props): ReactNode {
  const { showAlert } = useFeedback();
  const unknownNames = listUnknownStrengths(plan);

  function matchTarget(): void {
    const result = findTargetFactor(plan);
    if ("reason" in result) {
      showAlert("Can't match the target", result.reason);
      return;
    }
    for (const [index, { nutrientId, mlPerL }] of values.items.entries()) {
      const hasStrength = plan.items.some(
        (item) => item.nutrientId === nutrientId && item.ecPerMlPerL !== null
      );
      if (hasStrength && isNumber(mlPerL))
        form.setValue(`items.${index}.mlPerL`, mlPerL * result.factor);
    }
  }

  function describeDose(nutrient: ShelfItem, index: number): string {
    const [item] = planMix(
      { ...values, items: values.items.slice(index, index + 1) },
      lab
    ).items;
    return joinParts(
      `Add ${formatAmount(item?.ml ?? 0, nutrient.form)}`,
      `${formatAmount(nutrient.remainingMl, nutrient.form)} left`
    );
  }

  return (
    <Card
      title="Doses"
      trailing={
        plan.items.length > 0 && (
          <Button variant="outlined" label="Match target" onPress={matchTarget} />
        )
      }
    >
      <DoseList
        control={form.control}
        nutrients={lab.nutrients}
        describeDose={describeDose}
      />
      {unknownNames.length > 0 && (
        <Notice
          tone="caution"
          message={`The EC is incomplete: it leaves out ${unknownNames.join(", ")}. Add the strength on the Shelf.`}
        />
      )}
      {plan.computedEc > QUANTITIES.ec.max && (
        <Notice
          tone="caution"
          message="This is far too strong for plants. Check the doses and strengths."
        />
      )}
    </Card>
  );
}
