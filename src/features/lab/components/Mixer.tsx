import { useEffect, useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { SaveButton } from "@/components/forms/SaveButton";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { ScrollBody } from "@/components/layout/ScrollBody";
import type { Mix } from "@/domain/lab/mix";
import { createMixerValues, planMix, type MixerValues } from "@/domain/lab/mixer";
import type { LogTarget } from "@/domain/logEntry";
import { mixerSchema } from "@/domain/validation/lab";
import { useDevice } from "@/state/hooks";

import { useApplyMixMutation, type Lab } from "../queries";
import { ElementsCard } from "./ElementsCard";
import { LiveEcCard } from "./LiveEcCard";
import { MixerDoses } from "./MixerDoses";
import { MixerSettings, type MixerForm } from "./MixerSettings";
import { MixLogFlow } from "./MixLogFlow";
import { TopUpNotice } from "./TopUpNotice";

export interface MixerProps {
  preset?: Partial<MixerValues>;
  /** Where the applied mix is offered to be logged. */
  logTarget?: LogTarget;
}

export function Mixer({ lab, preset, logTarget }: MixerProps & { lab: Lab }): ReactNode {
  const { random } = useDevice();
  const [applyMix] = useApplyMixMutation();
  // The id changes only after the result has been dismissed, so a double tap applies once.
  const [mixId, setMixId] = useState(() => random.createId());
  const [appliedMix, setAppliedMix] = useState<Mix | null>(null);
  const form = useMixerForm(lab, preset);
  const values = useWatch({
    control: form.control,
    compute: (current: MixerValues) => current
  });
  const plan = planMix(values, lab);

  function startNextMix(): void {
    setAppliedMix(null);
    setMixId(random.createId());
  }

  return (
    <>
      <LiveEcCard plan={plan} />
      <ScrollBody>
        <MixerSettings form={form} lab={lab} isTopUp={values.isTopUp} />
        <TopUpNotice values={values} plan={plan} />
        <MixerDoses form={form} lab={lab} values={values} plan={plan} />
        <SaveButton
          form={form}
          saveLabel="Apply"
          onSave={() =>
            applyMix({ ...plan, id: mixId, items: plan.items.filter(({ ml }) => ml > 0) })
          }
          onSaved={setAppliedMix}
        />
        {plan.items.length > 0 && <ElementsCard plan={plan} />}
      </ScrollBody>
      {appliedMix && (
        <MixLogFlow
          title="Mix applied"
          mix={appliedMix}
          logTarget={logTarget}
          onClose={startNextMix}
        />
      )}
    </>
  );
}

function useMixerForm(lab: Lab, preset: MixerProps["preset"]): MixerForm {
  const initialValues = createMixerValues(lab, lab.lastMix, preset);
  const form = useSchemaForm(mixerSchema, initialValues);
  const { getValues, setValue } = form;

  // The mixer stays mounted, so it selects a first water profile that is added later.
  useEffect(() => {
    if (getValues("waterProfileId") === null)
      setValue("waterProfileId", initialValues.waterProfileId);
  }, [getValues, setValue, initialValues.waterProfileId]);

  return form;
}
