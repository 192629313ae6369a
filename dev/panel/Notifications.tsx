import { useSyncExternalStore, type ReactNode } from "react";

import { toLocalDate } from "@/domain/calendar";
import { formatTime } from "@/domain/dateText";

import type { SimulatedNotifier } from "../standIns/notifier";

interface Props {
  notifier: SimulatedNotifier;
}

export function PendingNotifications({ notifier }: Props): ReactNode {
  const pending = useSyncExternalStore(
    notifier.changes.subscribe,
    () => notifier.pending
  );
  return (
    <fieldset>
      <legend>Scheduled notifications ({pending.length})</legend>
      {pending.map((notification) => (
        <div key={notification.id}>
          <button onClick={() => notifier.deliver(notification)}>Fire</button>{" "}
          {toLocalDate(notification.at)} {formatTime(notification.at)} {notification.body}
        </div>
      ))}
    </fieldset>
  );
}

/** Stands in for the system's notification banner. */
export function DeliveredNotification({ notifier }: Props): ReactNode {
  const delivered = useSyncExternalStore(
    notifier.changes.subscribe,
    () => notifier.delivered
  );
  return (
    delivered && (
      <div className="system-dialog system-notification">
        <button onClick={() => notifier.closeDelivered({ isTapped: true })}>
          Cloche: {delivered.body}
        </button>
        <button
          aria-label="Dismiss notification"
          onClick={() => notifier.closeDelivered({ isTapped: false })}
        >
          ×
        </button>
      </div>
    )
  );
}
