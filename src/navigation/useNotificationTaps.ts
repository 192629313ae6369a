import { CommonActions, type NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";

import { REMINDER_KINDS } from "@/features/today/reminderKinds";
import type { TabParams } from "@/routes";
import { useDevice } from "@/state/hooks";

/** Opens a tapped notification's record, or Today for a merged one, in the Grows tab. */
export function useNotificationTaps(
  navigator: NavigationContainerRef<TabParams>,
  isReady: boolean
): void {
  const { notifier } = useDevice();

  useEffect(() => {
    if (!isReady) return;
    return notifier.subscribeToTaps((target) => {
      const route = target && REMINDER_KINDS[target.kind].getRoute(target.id);
      // `initial: false` keeps the Grows list under the record when the tab is not yet mounted.
      navigator.dispatch(
        CommonActions.navigate("Grows", {
          screen: route?.name ?? "Today",
          params: route?.params,
          initial: false
        })
      );
    });
  }, [isReady, navigator, notifier]);
}
