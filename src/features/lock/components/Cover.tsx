import type { PropsWithChildren, ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Stack } from "@/components/layout/Stack";
import { Text } from "@/components/Text";
import { createStylesHook, usePalette } from "@/theme/styles";
import { CONTENT_COLUMN, SCREEN_PADDING } from "@/theme/tokens";

import logo from "../../../../assets/splash-light.png";

/** An opaque page over the whole app. `children` sit at the bottom, within thumb reach. */
export function Cover({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView
      accessibilityViewIsModal
      role="dialog"
      aria-label="Cloche"
      style={styles.cover}
    >
      <View style={styles.brand}>
        <Image
          aria-hidden
          source={logo}
          tintColor={usePalette().accent}
          fadeDuration={0}
          style={styles.logo}
        />
        <Text role="heading" variant="screenTitle">
          Cloche
        </Text>
      </View>
      <Stack style={styles.footer}>{children}</Stack>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((palette) => ({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: palette.screen },
  brand: { flex: 1, alignItems: "center", justifyContent: "center" },
  logo: { width: 140, height: 140 },
  footer: { ...CONTENT_COLUMN, padding: SCREEN_PADDING, paddingBottom: 48 }
}));
