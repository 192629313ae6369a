import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";

import type { DevControls } from "../controls";
import { AuthenticationPrompt } from "./AuthenticationPrompt";
import { DevPanel } from "./DevPanel";
import { DeliveredNotification } from "./Notifications";
import "./styles.css";

/** SQLite's browser build holds an exclusive lock on its files. */
function useIsSecondTab(): boolean {
  const [isSecondTab, setIsSecondTab] = useState(false);
  useEffect(() => {
    // The lock is held until the tab closes; the timeout allows for a reloading page.
    navigator.locks
      .request(
        "cloche",
        { signal: AbortSignal.timeout(2000) },
        () => new Promise(() => undefined)
      )
      .catch(() => setIsSecondTab(true));
  }, []);
  return isSecondTab;
}

/** Shows the app at phone size beside the dev panel. A narrow window shows only the app. */
export function DevShell({
  controls,
  children
}: PropsWithChildren<{ controls: DevControls }>): ReactNode {
  const isSecondTab = useIsSecondTab();
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  if (isSecondTab) {
    return (
      <p className="second-tab">
        Cloche is open in another tab, and the browser build of SQLite allows only one.
        Close the other tab and reload.
      </p>
    );
  }
  return (
    <div className="shell">
      <main className="phone">
        {children}
        <AuthenticationPrompt authenticator={controls.device.authenticator} />
        <DeliveredNotification notifier={controls.device.notifier} />
      </main>
      <aside className={isPanelOpen ? "panel open" : "panel"} aria-label="Dev panel">
        <DevPanel controls={controls} />
      </aside>
      <button
        className="panel-toggle"
        aria-label="Toggle dev panel"
        onClick={() => setIsPanelOpen(!isPanelOpen)}
      />
    </div>
  );
}
