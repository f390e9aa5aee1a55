import { Platform } from "react-native";

import {
  device,
  emitToken,
  resetDevice,
  setNotificationHandler,
  tapNotification,
} from "@dev/testing/expoNotificationsMock";

import { createDevicePushGateway } from "./devicePushGateway";

jest.mock("expo-notifications", () => jest.requireActual("@dev/testing/expoNotificationsMock"));

beforeEach(resetDevice);

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "requestable"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("the permission %j is %s", async (permission, expected) => {
  device.permission = permission;

  expect(await createDevicePushGateway().getPermission()).toBe(expected);
});

test("register creates the channel, then prompts, then reads the token", async () => {
  await createDevicePushGateway().register();

  expect(device.calls).toEqual(["channel results", "prompt", "token"]);
});

test("register returns the native token with its platform", async () => {
  const registration = await createDevicePushGateway().register();

  expect(registration).toEqual({ token: "native-token", platform: Platform.OS });
});

test("register does not prompt once the permission is granted", async () => {
  device.permission = { granted: true, canAskAgain: true };

  await createDevicePushGateway().register();

  expect(device.calls).not.toContain("prompt");
});

test("a refusal returns null", async () => {
  device.promptAnswer = { granted: false, canAskAgain: false };

  expect(await createDevicePushGateway().register()).toBeNull();
});

test("a changed token reaches the handler", () => {
  const handler = jest.fn();
  createDevicePushGateway().onTokenChange(handler);

  emitToken("new-token");

  expect(handler.mock.calls).toEqual([[{ token: "new-token", platform: Platform.OS }]]);
});

test("a launch tap that the listener repeats is reported once", () => {
  const handler = jest.fn();
  tapNotification("first", { kitCode: "7KQ2M9XA4P" });
  createDevicePushGateway().onOpen(handler);

  tapNotification("first", { kitCode: "7KQ2M9XA4P" });

  expect(handler.mock.calls).toEqual([["7KQ2M9XA4P"]]);
});

test("a notification without a kit code is ignored", () => {
  const handler = jest.fn();
  createDevicePushGateway().onOpen(handler);

  tapNotification("first", {});

  expect(handler).not.toHaveBeenCalled();
});

test("a notification that arrives in the foreground is shown", async () => {
  createDevicePushGateway();

  const [{ handleNotification }] = setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});
