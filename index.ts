import { registerApp } from "@/registerApp";
import { createDevicePushGateway } from "@/shared/services/devicePushGateway";
import { createDeviceServices } from "@/shared/services/deviceServices";

registerApp({ ...createDeviceServices(), pushGateway: createDevicePushGateway() });
