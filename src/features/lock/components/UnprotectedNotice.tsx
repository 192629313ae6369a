import { useEffect, type ReactNode } from "react";

import { useFeedback } from "@/components/feedback/useFeedback";

import { useLockState } from "../useLockState";

export function UnprotectedNotice(): ReactNode {
  const { lockOn, isUnprotected } = useLockState();
  const { showAlert } = useFeedback();
  const isVisible = lockOn && isUnprotected;

  useEffect(() => {
    if (!isVisible) return;
    showAlert(
      "Cloche is unprotected",
      "This phone has no screen lock, so the app lock can't work. Set one in the phone's settings."
    );
  }, [isVisible, showAlert]);

  return null;
}
