import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { MIN_TARGET_SIZE } from "@/theme/tokens";

import { Icon } from "../Icon";
import { Row, Stack } from "../layout/Stack";
import { Caption, Text } from "../Text";

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so either thumb reaches it. */
export function SwitchRow({ label, hint, value, disabled, onChange }: Props): ReactNode {
  return (
    <TouchableRipple
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <Row gap={12} style={styles.row}>
        <Stack fill gap={2}>
          <Text variant="label" tone={disabled ? "muted" : "text"}>
            {label}
          </Text>
          {hint ? <Caption>{hint}</Caption> : null}
        </Stack>
        <Icon
          name={value ? "toggle-switch" : "toggle-switch-off-outline"}
          tone={value ? "accent" : "muted"}
          size={44}
        />
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({ row: { minHeight: MIN_TARGET_SIZE } });
