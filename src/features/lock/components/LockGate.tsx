import { useEffect, type ReactNode } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";

import { Button } from "@/components/controls/Button";
import { Text } from "@/components/Text";
import { useBackButton } from "@/components/useBackButton";
import { useServices } from "@/state/hooks";

import { useLockState } from "../useLockState";
import { Cover } from "./Cover";

interface Props {
  /** The lock settings have not been read yet. */
  isOpening: boolean;
  children: ReactNode;
}

/** Hides `children` while locked without unmounting them, which preserves unsaved forms. */
export function LockGate({ isOpening, children }: Props): ReactNode {
  const { isLocked, hasUnlocked, activity } = useLockState();
  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {(isOpening || hasUnlocked) && children}
      </View>
      {!isOpening && (isLocked || activity !== "active") && (
        <Cover>{isLocked && <UnlockPrompt />}</Cover>
      )}
    </>
  );
}

function UnlockPrompt(): ReactNode {
  const { lock } = useServices();
  useBackButton(() => BackHandler.exitApp());
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <>
      <Text tone="muted" centered>
        Locked. Use your fingerprint, face or screen lock to open it.
      </Text>
      <Button icon="lock-open-outline" label="Unlock" onPress={() => lock.unlock()} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: "none"` would destroy the native views, and with them the navigation stacks.
  hidden: { opacity: 0, pointerEvents: "none" }
});
