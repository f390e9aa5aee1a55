import { DeviceDatePicker } from "./DeviceDatePicker";
import { cameraBarcodeScanner } from "./cameraBarcodeScanner";
import { readConfig } from "./config";
import { deviceFileSharer } from "./deviceFileSharer";
import { deviceFileStorage } from "./deviceFileStorage";
import { devicePdfExporter } from "./devicePdfExporter";
import { secureTokenStorage } from "./secureTokenStorage";
import type { Services } from "./services";

/** Omits push, because importing expo-notifications throws in Expo Go on Android. */
export function createDeviceServices(): Omit<Services, "pushGateway"> {
  return {
    config: readConfig(),
    fetch: (request) => fetch(request),
    createWebSocket: (url) => new WebSocket(url),
    tokenStorage: secureTokenStorage,
    fileStorage: deviceFileStorage,
    barcodeScanner: cameraBarcodeScanner,
    DatePicker: DeviceDatePicker,
    fileSharer: deviceFileSharer,
    pdfExporter: devicePdfExporter,
  };
}
