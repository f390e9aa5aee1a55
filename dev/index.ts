import { Platform } from "react-native";

import { registerApp } from "@/registerApp";
import { createDeviceServices } from "@/shared/services/deviceServices";

import { browserFileSharer } from "./fakes/browserFileSharer";
import { browserPdfExporter } from "./fakes/browserPdfExporter";
import { createFakeServices } from "./fakes/fakeServices";
import { createBannerHost } from "./push/createBannerHost";
import { PreviewPushGateway } from "./push/previewPushGateway";

const browserServices =
  Platform.OS === "web"
    ? { ...createFakeServices(), fileSharer: browserFileSharer, pdfExporter: browserPdfExporter }
    : {};

const pushGateway = new PreviewPushGateway();

registerApp(
  { ...createDeviceServices(), ...browserServices, pushGateway },
  createBannerHost(pushGateway),
);
