import type { ReactNode } from "react";

import { Notice } from "@/components/feedback/Notice";
import type { MixPlan } from "@/domain/lab/mix";
import { calculateReservoirEc, type MixerValues } from "@/domain/lab/mixer";
import { useUnits } from "@/state/hooks";

export function TopUpNotice({
  values,
  plan
}: {
  values: MixerValues;
  plan: MixPlan;
}): ReactNode {
  const units = useUnits();
  const reservoirEc = calculateReservoirEc(values, plan);
  if (reservoirEc === null) return null;

  const outcome = `With these doses the reservoir ends at ${units.formatValue("ec", reservoirEc)}.`;
  if (plan.targetEc === null || plan.targetEc >= plan.baseEc)
    return <Notice tone="info" message={outcome} />;

  const dilutedEc = calculateReservoirEc(values, { ...plan, computedEc: plan.baseEc });
  return (
    <Notice
      tone="caution"
      message={`${outcome} Water alone only brings it to ${units.formatValue("ec", dilutedEc)}, so drain some first.`}
    />
  );
}
