import { useState, useSyncExternalStore, type ReactNode } from "react";

import type { ManualAuthenticator, PendingPrompt } from "../standIns/authenticator";

const TEST_PIN = "1234";
const MAX_BIOMETRIC_ATTEMPTS = 3;

/** Stands in for the system's biometric prompt. */
export function AuthenticationPrompt({
  authenticator
}: {
  authenticator: ManualAuthenticator;
}): ReactNode {
  const prompt = useSyncExternalStore(
    authenticator.changes.subscribe,
    () => authenticator.pendingPrompt
  );
  return prompt && <PromptDialog {...prompt} />;
}

function PromptDialog({ message, answer }: PendingPrompt): ReactNode {
  const [failureCount, setFailureCount] = useState(0);
  return (
    <div className="system-scrim">
      <div className="system-dialog" role="dialog" aria-label="Biometric prompt">
        <strong>{message}</strong>
        {failureCount < MAX_BIOMETRIC_ATTEMPTS ? (
          <>
            <span>Simulated fingerprint, attempt {failureCount + 1}</span>
            <button onClick={() => answer(true)}>Pass</button>
            <button onClick={() => setFailureCount(failureCount + 1)}>Fail</button>
          </>
        ) : (
          <input
            aria-label="Device PIN"
            placeholder={`Test PIN: ${TEST_PIN}`}
            onChange={({ target }) => target.value === TEST_PIN && answer(true)}
          />
        )}
        <button onClick={() => answer(false)}>Dismiss</button>
      </div>
    </div>
  );
}
