import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Services } from "@/shared/services/services";

import { FakeDatePicker } from "./FakeDatePicker";
import { fakeBarcodeScanner } from "./fakeBarcodeScanner";
import { FakeFileSharer } from "./fakeFileSharer";
import { FakePdfExporter } from "./fakePdfExporter";
import { FakePushGateway } from "./fakePushGateway";

/** Stand-ins for the device facilities that neither a browser nor Jest has. */
export function createFakeServices(): Omit<Services, "config" | "fetch" | "createWebSocket"> {
  return {
    pushGateway: new FakePushGateway(),
    tokenStorage: AsyncStorage,
    fileStorage: AsyncStorage,
    barcodeScanner: fakeBarcodeScanner,
    DatePicker: FakeDatePicker,
    fileSharer: new FakeFileSharer(),
    pdfExporter: new FakePdfExporter(),
  };
}
