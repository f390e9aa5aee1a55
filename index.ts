import { registerApp } from "@/registerApp";
import { createDeviceServices } from "@/shared/services/deviceServices";

registerApp(createDeviceServices());
