import { useEffect, type ReactNode } from "react";

import { useFeedback } from "@/components/feedback/useFeedback";

import { useLockState } from "../useLockState";

export function UnprotectedNotice(): ReactNode {
  const { lockOn, isUnprotected } = useLockState();
  const { requestConfirmation } = useFeedback();
  const isVisible = lockOn && isUnprotected;

  useEffect(() => {
    if (!isVisible) return;
    void requestConfirmation({
      title: "Cloche is unprotected",
      message:
        "This phone has no screen lock, so the app lock can't work. Set one in the phone's settings.",
      confirmLabel: "OK",
      cancelLabel: null
    });
  }, [isVisible, requestConfirmation]);

  return null;
}
