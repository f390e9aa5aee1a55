import { randomUUID } from "expo-crypto";
import { z } from "zod";

import type { KeyValueStorage } from "@/shared/storage/keyValueStorage";
import { createStoredValue } from "@/shared/storage/storedValue";

/** A random id for this account's queue on this device, created on first use. */
export async function loadDeviceId(storage: KeyValueStorage): Promise<string> {
  const storedId = createStoredValue(storage, "device-id", z.uuid());
  const existingId = await storedId.read();
  if (existingId) return existingId;
  const deviceId = randomUUID();
  // Full storage must not stop the app from opening; the id then lasts until the next start.
  await storedId.write(deviceId).catch(() => undefined);
  return deviceId;
}
