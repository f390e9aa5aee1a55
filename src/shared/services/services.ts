import { type ComponentType, createContext } from "react";

import type { KeyValueStorage, ListableStorage } from "@/shared/storage/keyValueStorage";
import { useRequiredContext } from "@/shared/useRequiredContext";

import type { BarcodeScanner } from "./barcodeScanner";
import type { AppConfig } from "./config";
import type { DatePickerProps } from "./datePicker";
import type { EventSocket } from "./eventSocket";
import type { FileSharer } from "./fileSharer";
import type { PdfExporter } from "./pdfExporter";
import type { PushGateway } from "./pushGateway";

/** What the entry point passes to the app: its configuration and the device's facilities. */
export interface Services {
  config: AppConfig;
  fetch: (request: Request) => Promise<Response>;
  createWebSocket: (url: string) => EventSocket;
  pushGateway: PushGateway;
  tokenStorage: KeyValueStorage;
  /** For cached values that can exceed AsyncStorage's 2 MB entry limit on Android. */
  fileStorage: ListableStorage;
  barcodeScanner: BarcodeScanner;
  DatePicker: ComponentType<DatePickerProps>;
  fileSharer: FileSharer;
  pdfExporter: PdfExporter;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "ServicesContext");
}
