import type { Services } from "@/shared/services/services";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { FakeFileSharer } from "./fakeFileSharer";

/** Stand-ins for the device facilities that neither a browser nor Jest has. */
export function createFakeServices(): Omit<Services, "config" | "fetch"> {
  return {
    tokenStorage: AsyncStorage,
    fileStorage: AsyncStorage,
    fileSharer: new FakeFileSharer(),
  };
}
