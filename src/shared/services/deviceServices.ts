import { DeviceDatePicker } from "./DeviceDatePicker";
import { cameraBarcodeScanner } from "./cameraBarcodeScanner";
import { readConfig } from "./config";
import { deviceFileSharer } from "./deviceFileSharer";
import { deviceFileStorage } from "./deviceFileStorage";
import { devicePdfExporter } from "./devicePdfExporter";
import { secureTokenStorage } from "./secureTokenStorage";
import type { Services } from "./services";

export function createDeviceServices(): Services {
  return {
    config: readConfig(),
    fetch: (request) => fetch(request),
    tokenStorage: secureTokenStorage,
    fileStorage: deviceFileStorage,
    barcodeScanner: cameraBarcodeScanner,
    DatePicker: DeviceDatePicker,
    fileSharer: deviceFileSharer,
    pdfExporter: devicePdfExporter,
  };
}
