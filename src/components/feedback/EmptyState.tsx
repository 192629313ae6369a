import type { ReactNode } from "react";
import { View } from "react-native";

import { createStylesHook } from "@/theme/styles";
import { PILL_RADIUS } from "@/theme/tokens";

import { Button, type Action } from "../controls/Button";
import { Icon, type IconName } from "../Icon";
import { Stack } from "../layout/Stack";
import { Text } from "../Text";

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap={16} style={styles.container}>
      <View style={styles.circle}>
        <Icon name={icon} tone="accent" size={36} />
      </View>
      <Stack gap={6} style={styles.copy}>
        <Text role="heading" variant="section" centered>
          {title}
        </Text>
        <Text tone="muted" centered>
          {message}
        </Text>
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { alignItems: "center", paddingHorizontal: 12, paddingVertical: 32 },
  circle: {
    alignItems: "center",
    justifyContent: "center",
    width: 76,
    height: 76,
    borderRadius: PILL_RADIUS,
    backgroundColor: palette.accentContainer
  },
  copy: { width: "100%", maxWidth: 320 }
}));
