import type { ReactNode } from "react";

import { Notice } from "@/components/feedback/Notice";
import { useAppSelector, useDevice } from "@/state/hooks";

export function NotificationBanner(): ReactNode {
  const { lifecycle } = useDevice();
  const isBlocked = useAppSelector((state) => state.notifications.isBlocked);
  if (!isBlocked) return null;
  return (
    <Notice
      tone="caution"
      message="Notifications are off, so reminders can't reach you. What is due still shows in the app."
      action={{ label: "Open settings", onPress: () => lifecycle.openSystemSettings() }}
    />
  );
}
