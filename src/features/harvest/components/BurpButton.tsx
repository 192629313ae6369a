import type { ReactNode } from "react";

import { Button } from "@/components/controls/Button";
import { useFeedback } from "@/components/feedback/useFeedback";
import type { Reminder } from "@/domain/reminders/reminder";
import { formatCount } from "@/domain/text";

import { useBurpJarsMutation, useDeleteBurpsMutation } from "../queries";

interface Props {
  jarIds: string[];
  label: string;
  accessibilityLabel?: string;
  variant?: "filled" | "outlined";
}

export function BurpButton({ jarIds, ...buttonProps }: Props): ReactNode {
  const { runMutation, showMessage } = useFeedback();
  const [burpJars] = useBurpJarsMutation();
  const [deleteBurps] = useDeleteBurpsMutation();
  return (
    <Button
      {...buttonProps}
      ignoresDoubleTap
      onPress={() =>
        runMutation(burpJars(jarIds), (burps) =>
          showMessage(`${formatCount(burps.length, "jar")} burped`, () =>
            deleteBurps(burps)
          )
        )
      }
    />
  );
}

export function BurpAction({
  reminder: { id, mergedIds = [id], title }
}: {
  reminder: Reminder;
}): ReactNode {
  return (
    <BurpButton
      variant="outlined"
      jarIds={mergedIds}
      label="Done"
      accessibilityLabel={`Done: ${title}`}
    />
  );
}
