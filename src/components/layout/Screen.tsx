import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { isLongName } from "@/domain/text";
import { createStylesHook } from "@/theme/styles";
import { CONTENT_COLUMN, SCREEN_PADDING } from "@/theme/tokens";

import { IconButton } from "../controls/IconButton";
import { Text } from "../Text";
import { Row, Stack } from "./Stack";

export interface ScreenProps {
  overline?: string;
  title: string;
  /** The first screen of a tab has a larger title and no back button. */
  isTabRoot?: boolean;
  actions?: ReactNode;
  /** Stays under the title while `children` scroll. */
  toolbar?: ReactNode;
  children: ReactNode;
}

export function Screen({
  overline,
  title,
  isTabRoot,
  actions,
  toolbar,
  children
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const innerTitleVariant = isLongName(title) ? "cardTitle" : "title";

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }
      ]}
    >
      <Stack gap={12} style={styles.header}>
        <Row gap={4}>
          {!isTabRoot && (
            <View style={styles.backButton}>
              <IconButton icon="arrow-left" label="Back" onPress={navigation.goBack} />
            </View>
          )}
          <Stack fill gap={0}>
            {overline ? (
              <Text variant="overline" tone="accent" numberOfLines={1}>
                {overline}
              </Text>
            ) : null}
            <Text
              role="heading"
              variant={isTabRoot ? "screenTitle" : innerTitleVariant}
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
          </Stack>
          {actions}
        </Row>
        {toolbar}
      </Stack>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.screen },
  header: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 16,
    paddingBottom: 10
  },
  backButton: { marginLeft: -12 }
}));
