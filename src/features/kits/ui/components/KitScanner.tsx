import { openSettings } from "expo-linking";
import { type ReactNode, useState } from "react";
import { Keyboard, Pressable, View } from "react-native";

import { useServices } from "@/shared/services/services";
import { Banner } from "@/shared/ui/Banner";
import { FieldError } from "@/shared/ui/Field";
import { Icon } from "@/shared/ui/Icon";
import { IconButton } from "@/shared/ui/IconButton";
import { Text } from "@/shared/ui/Text";
import { playSuccessHaptic } from "@/shared/ui/haptics";

import { kitCodeSchema } from "../../domain/kitCode";

type ScannerState = "idle" | "scanning" | "wrongBarcode" | "scanned" | "denied" | "unavailable";

export function KitScanner({ onScan }: { onScan: (code: string) => void }): ReactNode {
  const { requestPermission, Viewfinder } = useServices().barcodeScanner;
  const [state, setState] = useState<ScannerState>("idle");

  function startScanning(): void {
    Keyboard.dismiss();
    requestPermission().then(
      (isGranted) => setState(isGranted ? "scanning" : "denied"),
      () => setState("unavailable"),
    );
  }

  function handleScan(text: string): void {
    const { data: code } = kitCodeSchema.safeParse(text);
    if (code === undefined) return setState("wrongBarcode");
    playSuccessHaptic();
    setState("scanned");
    onScan(code);
  }

  if (state === "scanning" || state === "wrongBarcode") {
    return (
      <View className="gap-2">
        <View className="h-56 overflow-hidden rounded-card bg-black">
          <Viewfinder onScan={handleScan} onError={() => setState("unavailable")} />
          <View className="pointer-events-none absolute inset-x-8 inset-y-16 rounded-tile border-2 border-white" />
          <View className="absolute right-2 top-2">
            <IconButton
              icon="close"
              label="Stop scanning"
              variant="surface"
              onPress={() => setState("idle")}
            />
          </View>
        </View>
        {state === "wrongBarcode" ? (
          <FieldError message="That isn’t a kit barcode. Try the one on the side of the box." />
        ) : (
          <Text color="textMuted" className="text-center">
            Hold the barcode inside the frame.
          </Text>
        )}
      </View>
    );
  }

  const isScanned = state === "scanned";
  return (
    <View className="gap-3">
      <Pressable
        role="button"
        onPress={startScanning}
        className="items-center gap-1 rounded-card border-2 border-dashed border-primary bg-accent-surface px-4 py-6 active:opacity-70"
      >
        <Icon name={isScanned ? "checkmark-circle" : "scan-outline"} size={44} color="accent" />
        <Text variant="subheading" color="accent" className="text-center">
          {isScanned ? "Barcode scanned" : "Scan the barcode"}
        </Text>
        <Text color="textMuted" className="text-center">
          {isScanned ? "Tap to scan again" : "It is on the side of the box"}
        </Text>
      </Pressable>
      {state === "denied" && (
        <Banner
          tone="moderate"
          icon="camera-outline"
          message="Camera access is off. You can type the code below."
          action={{ label: "Settings", onPress: openSettings }}
          isAlert
        />
      )}
      {state === "unavailable" && (
        <Banner
          tone="moderate"
          icon="camera-outline"
          message="The camera didn’t start. You can type the code below."
          isAlert
        />
      )}
    </View>
  );
}
