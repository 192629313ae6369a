import { createContext, use, useEffect } from "react";

type CountUpdater = (update: (count: number) => number) => void;

export const ModalCountContext = createContext<CountUpdater | null>(null);

/** Hides the screens from screen readers for as long as the calling sheet or dialog is mounted. */
export function useModalRegistration(): void {
  const setModalCount = use(ModalCountContext);
  useEffect(() => {
    setModalCount?.((count) => count + 1);
    return () => setModalCount?.((count) => count - 1);
  }, [setModalCount]);
}
