import { useEffect, type ReactNode } from "react";

import { CrashBoundary } from "@/components/feedback/CrashBoundary";
import { FeedbackProvider } from "@/components/feedback/FeedbackProvider";
import { RecoveryScreen } from "@/features/backup/screens/RecoveryScreen";
import { LockGate } from "@/features/lock/components/LockGate";
import { UnprotectedNotice } from "@/features/lock/components/UnprotectedNotice";
import { useAppSelector, useDevice, useSetting } from "@/state/hooks";
import { useAppFonts } from "@/theme/useAppFonts";

import { AppNavigator } from "./AppNavigator";

/** While the database opens, the empty navigator already mounts, hidden under the splash screen. */
export function Root(): ReactNode {
  const { lifecycle } = useDevice();
  const status = useAppSelector((state) => state.diary.status);
  const reopenCount = useAppSelector((state) => state.diary.reopenCount);
  const initialTab = useSetting("lastTab");
  const areFontsLoaded = useAppFonts();
  const isOpening = status === "opening";

  useEffect(() => {
    if (areFontsLoaded && !isOpening) lifecycle.hideSplashScreen();
  }, [areFontsLoaded, isOpening, lifecycle]);

  if (!areFontsLoaded) return null;
  return (
    <LockGate isOpening={isOpening}>
      <CrashBoundary>
        <FeedbackProvider>
          <UnprotectedNotice />
          {isOpening || status === "ready" ? (
            <AppNavigator key={`${reopenCount}:${initialTab}`} initialTab={initialTab} />
          ) : (
            <RecoveryScreen failure={status} />
          )}
        </FeedbackProvider>
      </CrashBoundary>
    </LockGate>
  );
}
