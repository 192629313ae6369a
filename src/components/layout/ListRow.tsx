import type { ReactNode } from "react";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import type { Tone } from "@/theme/palette";
import { createStylesHook } from "@/theme/styles";
import { MIN_TARGET_SIZE, RADIUS } from "@/theme/tokens";

import { Icon, type IconName } from "../Icon";
import { Caption, Text } from "../Text";
import { Row, Stack } from "./Stack";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

interface Props extends Partial<IconTileProps> {
  title: string;
  subtitle?: string;
  /** Rendered outside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function IconTile({ icon, tone = "accent" }: IconTileProps): ReactNode {
  return (
    <View style={useStyles().iconTile}>
      <Icon name={icon} tone={tone} />
    </View>
  );
}

export function ListRow({
  icon,
  tone,
  title,
  subtitle,
  trailing,
  onPress
}: Props): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Stack fill gap={0}>
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Caption tone={tone === "danger" ? tone : "muted"}>{subtitle}</Caption>
        ) : null}
      </Stack>
      {onPress && trailing === undefined && <Icon name="chevron-right" tone="muted" />}
    </>
  );

  return (
    <Row>
      {onPress ? (
        <TouchableRipple role="button" onPress={() => onPress()} style={styles.main}>
          {content}
        </TouchableRipple>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: MIN_TARGET_SIZE
  },
  iconTile: {
    alignItems: "center",
    justifyContent: "center",
    width: 38,
    height: 38,
    borderRadius: RADIUS,
    backgroundColor: palette.panel
  }
}));
