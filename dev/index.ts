import { registerApp } from "@/registerApp";
import { createDeviceServices } from "@/shared/services/deviceServices";
import { Platform } from "react-native";

import { browserFileSharer } from "./fakes/browserFileSharer";
import { browserPdfExporter } from "./fakes/browserPdfExporter";
import { createFakeServices } from "./fakes/fakeServices";

const browserServices =
  Platform.OS === "web"
    ? { ...createFakeServices(), fileSharer: browserFileSharer, pdfExporter: browserPdfExporter }
    : {};

registerApp({ ...createDeviceServices(), ...browserServices });
