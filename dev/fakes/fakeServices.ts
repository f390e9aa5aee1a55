import type { Services } from "@/shared/services/services";
import AsyncStorage from "@react-native-async-storage/async-storage";


/** Stand-ins for the device facilities that neither a browser nor Jest has. */
export function createFakeServices(): Omit<Services, "config" | "fetch"> {
  return {
    tokenStorage: AsyncStorage,
    fileStorage: AsyncStorage,
  };
}
