import type { ReactNode } from "react";

import type { Tone } from "@/theme/palette";

import { Badge } from "../Badge";
import { Caption, Text } from "../Text";
import { Card } from "./Card";
import { Row, Stack } from "./Stack";

export interface ResultStatus {
  label: string;
  tone: Tone;
}

interface Props {
  label: string;
  value: string;
  unit: string;
  status?: ResultStatus;
  children?: ReactNode;
}

/** A calculator's main figure and its status. */
export function ResultCard({ label, value, unit, status, children }: Props): ReactNode {
  return (
    <Card highlighted>
      <Stack gap={0}>
        <Text variant="overline" tone="accent">
          {label}
        </Text>
        <Row wrap spread gap={4} aria-live="polite">
          <Text variant="display" maxFontSizeMultiplier={1.2}>
            {value}
            <Caption> {unit}</Caption>
          </Text>
          {status && <Badge {...status} />}
        </Row>
      </Stack>
      {children}
    </Card>
  );
}
