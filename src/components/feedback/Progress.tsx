import type { ReactNode } from "react";

import type { ProgressState } from "@/services/progressTracker";

import { LevelBar } from "../charts/SegmentBar";
import { Stack } from "../layout/Stack";
import { Text } from "../Text";

export function Progress({ label, fraction }: ProgressState): ReactNode {
  return (
    <Stack gap={6}>
      <Text variant="label" aria-live="polite">
        {label}
      </Text>
      <LevelBar label={`${Math.round(fraction * 100)} % done`} fraction={fraction} />
    </Stack>
  );
}
