import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { View } from "react-native";

import { Notice } from "@/components/feedback/Notice";
import { Screen } from "@/components/layout/Screen";
import { ScrollBody } from "@/components/layout/ScrollBody";
import { Text } from "@/components/Text";
import { parseJarCode } from "@/domain/harvest/jarCode";
import { useLockState } from "@/features/lock/useLockState";
import type { RouteProps } from "@/routes";
import { useDevice } from "@/state/hooks";
import { createStylesHook } from "@/theme/styles";
import { RADIUS } from "@/theme/tokens";

import { useLazyGetJarQuery } from "../queries";

export function ScanScreen({ navigation }: RouteProps<"Scan">): ReactNode {
  const styles = useStyles();
  const { scanner, lifecycle } = useDevice();
  const { isLocked } = useLockState();
  const isFocused = useIsFocused();
  const [findJar] = useLazyGetJarQuery();
  const [isPermitted, setIsPermitted] = useState<boolean | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // The camera reports the same code on every frame.
  const lastCodeRef = useRef<string | null>(null);

  useEffect(() => {
    scanner.requestPermission().then(setIsPermitted, () => setIsPermitted(false));
  }, [scanner]);

  async function openJar(code: string): Promise<void> {
    if (code === lastCodeRef.current) return;
    lastCodeRef.current = code;

    const jarId = parseJarCode(code);
    if (!jarId) setErrorMessage("That code is not a Cloche jar label.");
    else if ((await findJar(jarId)).data === null)
      setErrorMessage("That jar is not in this diary. It may have been deleted.");
    else navigation.replace("Jar", { jarId });
  }

  return (
    <Screen overline="Harvest" title="Scan a label">
      <ScrollBody>
        {isPermitted === false && (
          <Notice
            tone="caution"
            message="Cloche isn't allowed to use the camera. Allow it in your phone's settings and scan again, or pick the jar from the list."
            action={{
              label: "Open settings",
              onPress: () => lifecycle.openSystemSettings()
            }}
          />
        )}
        {isPermitted && !isLocked && isFocused && (
          <>
            <View style={styles.viewfinder}>
              <scanner.Viewfinder onScan={openJar} />
            </View>
            <Text tone="muted" centered>
              Point the camera at the code on a jar.
            </Text>
          </>
        )}
        {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createStylesHook((palette) => ({
  viewfinder: {
    aspectRatio: 1,
    borderRadius: RADIUS,
    overflow: "hidden",
    backgroundColor: palette.panelDeep
  }
}));
