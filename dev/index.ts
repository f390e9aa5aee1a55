
import { registerApp } from "@/registerApp";
import { createDeviceServices } from "@/shared/services/deviceServices";
import { Platform } from "react-native";

import { createFakeServices } from "./fakes/fakeServices";

const browserServices = Platform.OS === "web" ? createFakeServices() : {};

registerApp({ ...createDeviceServices(), ...browserServices });
