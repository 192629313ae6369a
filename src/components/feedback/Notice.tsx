import type { ReactNode } from "react";

import { createStylesHook, usePalette } from "@/theme/styles";
import { RADIUS } from "@/theme/tokens";

import { Button, type Action } from "../controls/Button";
import { Icon, type IconName } from "../Icon";
import { Row, Stack } from "../layout/Stack";
import { Text } from "../Text";

const ICONS = {
  danger: "alert-circle-outline",
  caution: "alert-outline",
  info: "information-outline",
  good: "check-circle-outline"
} satisfies Record<string, IconName>;

interface Props {
  tone: keyof typeof ICONS;
  message: string;
  action?: Action;
}

export function Notice({ tone, message, action }: Props): ReactNode {
  const styles = useStyles();
  const borderColor = usePalette()[tone];
  return (
    <Stack
      gap={10}
      role={tone === "danger" ? "alert" : undefined}
      aria-live="polite"
      style={[styles.notice, { borderColor }]}
    >
      <Row alignTop>
        <Icon name={ICONS[tone]} tone={tone} />
        <Text style={styles.message}>{message}</Text>
      </Row>
      {action && <Button variant="outlined" {...action} />}
    </Stack>
  );
}

const useStyles = createStylesHook((palette) => ({
  notice: {
    padding: 12,
    borderWidth: 1,
    borderRadius: RADIUS,
    backgroundColor: palette.card
  },
  message: { flex: 1 }
}));
