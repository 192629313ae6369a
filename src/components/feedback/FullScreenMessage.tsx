import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { createStylesHook } from "@/theme/styles";
import { CARD_GAP, CONTENT_COLUMN, SCREEN_PADDING } from "@/theme/tokens";

import { EmptyState, type EmptyStateProps } from "./EmptyState";

/** A page for states outside the navigator. */
export function FullScreenMessage({
  children,
  ...message
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...message} />
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.screen },
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    justifyContent: "center",
    gap: CARD_GAP,
    padding: SCREEN_PADDING
  }
}));
