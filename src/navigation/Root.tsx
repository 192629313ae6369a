import { useEffect, type ReactNode } from "react";

import { CrashBoundary } from "@/components/feedback/CrashBoundary";
import { FeedbackProvider } from "@/components/feedback/FeedbackProvider";
import { RecoveryScreen } from "@/features/backup/screens/RecoveryScreen";
import { LockGate } from "@/features/lock/components/LockGate";
import { UnprotectedNotice } from "@/features/lock/components/UnprotectedNotice";
import { useAppSelector, useDevice } from "@/state/hooks";
import { useAppFonts } from "@/theme/useAppFonts";

import { AppNavigator } from "./AppNavigator";

/** Keeps the splash screen up until the fonts and the database have settled. */
export function Root(): ReactNode {
  const { lifecycle } = useDevice();
  const status = useAppSelector((state) => state.diary.status);
  const openCount = useAppSelector((state) => state.diary.openCount);
  const isLoaded = useAppFonts() && status !== "opening";

  useEffect(() => {
    if (isLoaded) lifecycle.hideSplashScreen();
  }, [isLoaded, lifecycle]);

  if (!isLoaded) return null;
  return (
    <LockGate>
      <CrashBoundary>
        <FeedbackProvider>
          <UnprotectedNotice />
          {status === "ready" ? (
            <AppNavigator key={openCount} />
          ) : (
            <RecoveryScreen failure={status} />
          )}
        </FeedbackProvider>
      </CrashBoundary>
    </LockGate>
  );
}
