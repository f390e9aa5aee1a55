import { type BarcodeSettings, Camera, CameraView } from "expo-camera";
import { type ReactNode, useRef } from "react";
import { StyleSheet } from "react-native";

import type { BarcodeScanner, ViewfinderProps } from "./barcodeScanner";

/** The symbologies that can encode letters. */
const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ["code128", "code39", "code93", "datamatrix", "qr"],
};

function CameraViewfinder({ onScan, onError }: ViewfinderProps): ReactNode {
  // expo-camera reports a barcode again for each frame that contains it.
  const lastText = useRef<string | null>(null);
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onMountError={onError}
      onBarcodeScanned={({ data }) => {
        if (data === lastText.current) return;
        lastText.current = data;
        onScan(data);
      }}
    />
  );
}

export const cameraBarcodeScanner: BarcodeScanner = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Viewfinder: CameraViewfinder,
};
