import type { ComponentType } from "react";

export interface ViewfinderProps {
  /** Called once for each barcode that comes into view. */
  onScan: (text: string) => void;
  /** Called if the camera cannot start. */
  onError: () => void;
}

export interface BarcodeScanner {
  /** Resolves to whether the app may use the camera. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent, and scans while it is rendered. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
