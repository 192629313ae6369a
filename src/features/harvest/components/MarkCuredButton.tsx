import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { useFeedback } from "@/components/feedback/useFeedback";
import { getCureDay, type Jar } from "@/domain/harvest/jar";
import { useToday } from "@/state/hooks";

import { useSetJarStatusMutation } from "../queries";

const MIN_CURE_DAYS = 28;

/** Offered once several of `jars` have cured for four weeks. */
export function MarkCuredButton({ jars }: { jars: Jar[] }): ReactNode {
  const today = useToday();
  const { runMutation, showMessage } = useFeedback();
  const [setStatus] = useSetJarStatusMutation();
  const jarIds = jars
    .filter((jar) => getCureDay(jar, today) > MIN_CURE_DAYS)
    .map(({ id }) => id);
  if (jarIds.length < 2) return null;

  return (
    <Button
      variant="outlined"
      label={`Mark the ${jarIds.length} jars over 4 weeks old as cured`}
      onPress={() =>
        runMutation(setStatus({ jarIds, status: "cured" }), () =>
          showMessage("Marked as cured", () => setStatus({ jarIds, status: "curing" }))
        )
      }
    />
  );
}
