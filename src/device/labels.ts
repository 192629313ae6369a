import type { ComponentType } from "react";

export interface Printer {
  /** Opens the system print dialog. Cancelling it is not an error. */
  printHtml(html: string): Promise<void>;
}

export interface ViewfinderProps {
  onScan: (code: string) => void;
}

export interface Scanner {
  requestPermission(): Promise<boolean>;
  /** Fills its parent, and calls `onScan` repeatedly while a QR code is in view. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
