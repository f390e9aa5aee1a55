import AsyncStorage from "@react-native-async-storage/async-storage";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { BarcodeScanner, ViewfinderProps } from "@/shared/services/barcodeScanner";
import { Button } from "@/shared/ui/Button";

/** The sample data registers this kit. */
const SAMPLE_KIT_CODE = "7KQ2M9XA4P";

function FakeViewfinder({ onScan }: ViewfinderProps): ReactNode {
  return (
    <View className="flex-1 items-center justify-center">
      <Button label="Scan the sample kit" isCompact onPress={() => onScan(SAMPLE_KIT_CODE)} />
    </View>
  );
}

/** Store "denied" under "fake.cameraPermission" to refuse the camera. */
export const fakeBarcodeScanner: BarcodeScanner = {
  requestPermission: async () => (await AsyncStorage.getItem("fake.cameraPermission")) !== "denied",
  Viewfinder: FakeViewfinder,
};
