import { CommonActions, useNavigation } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";

import { useLockState } from "@/features/lock/useLockState";
import { REMINDER_KINDS } from "@/features/today/reminderKinds";
import { useDevice } from "@/state/hooks";

/** Opens a tapped notification's record, or Today for a merged one, in the Grows tab. */
export function NotificationTaps(): ReactNode {
  const navigation = useNavigation();
  const { notifier } = useDevice();
  // A navigator that mounted before a launch lock is discarded, so it must not take the tap.
  const { hasUnlocked } = useLockState();

  useEffect(() => {
    if (!hasUnlocked) return;
    return notifier.subscribeToTaps((target) => {
      const route = target && REMINDER_KINDS[target.kind].getRoute(target.id);
      // `initial: false` keeps the Grows list under the record when the tab is not yet mounted.
      navigation.dispatch(
        CommonActions.navigate("Grows", {
          screen: route?.name ?? "Today",
          params: route?.params,
          initial: false
        })
      );
    });
  }, [hasUnlocked, navigation, notifier]);

  return null;
}
