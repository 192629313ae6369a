import type { ReactNode } from "react";
import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { isLongName } from "@/domain/text";
import type { Tone } from "@/theme/palette";
import { createStylesHook, usePalette } from "@/theme/styles";
import { RADIUS } from "@/theme/tokens";

import { Caption, Text } from "../Text";
import { Row } from "./Stack";

export interface CardProps {
  overline?: string;
  title?: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A badge or button beside the title. It wraps below on narrow screens. */
  trailing?: ReactNode;
  /** Fills the card with `accentContainer`; for the lead card of a screen. */
  highlighted?: boolean;
  outlineTone?: Tone;
  onPress?: () => void;
  children?: ReactNode;
}

export function Card({
  overline,
  title,
  subtitle,
  leading,
  trailing,
  highlighted,
  outlineTone,
  onPress,
  children
}: CardProps): ReactNode {
  const styles = useStyles();
  const borderColor = usePalette()[outlineTone ?? "outline"];
  const style = [styles.card, highlighted && styles.highlighted, { borderColor }];

  const content = (
    <>
      {(title ?? overline) !== undefined && (
        <Row gap={12}>
          {leading}
          <Row fill wrap>
            <View style={[styles.heading, isLongName(title) && styles.wideHeading]}>
              {overline ? (
                <Text variant="overline" tone="accent">
                  {overline}
                </Text>
              ) : null}
              {title ? (
                <Text
                  role={onPress ? undefined : "heading"}
                  variant={highlighted ? "title" : "cardTitle"}
                >
                  {title}
                </Text>
              ) : null}
              {subtitle ? <Caption>{subtitle}</Caption> : null}
            </View>
            {trailing}
          </Row>
        </Row>
      )}
      {children}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <TouchableRipple borderless role="button" onPress={() => onPress()} style={style}>
      {content}
    </TouchableRipple>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    gap: 12,
    padding: 16,
    borderWidth: 1,
    borderRadius: RADIUS,
    backgroundColor: palette.card,
    boxShadow: `0 4px 10px ${palette.shadow}`
  },
  wideHeading: { flexBasis: 200 },
  highlighted: { backgroundColor: palette.accentContainer },
  heading: { flexGrow: 1, flexShrink: 1, flexBasis: 120, gap: 2 }
}));
