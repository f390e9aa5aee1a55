/** Replaces expo-notifications: `jest.mock("expo-notifications", () => jest.requireActual(…))`. */
import { Platform } from "react-native";

type Listener = (event: object) => void;

function createDeviceState() {
  return {
    permission: { granted: false, canAskAgain: true },
    promptAnswer: { granted: true, canAskAgain: true },
    lastResponse: null as object | null,
    calls: [] as string[],
    responseListeners: new Set<Listener>(),
    tokenListeners: new Set<Listener>(),
  };
}

export const device = createDeviceState();

export function resetDevice() {
  Object.assign(device, createDeviceState());
}

export function tapNotification(identifier: string, data: object) {
  const response = { notification: { request: { identifier, content: { data } } } };
  device.lastResponse = response;
  device.responseListeners.forEach((listener) => listener(response));
}

export function emitToken(data: string) {
  const token = { type: Platform.OS, data };
  device.tokenListeners.forEach((listener) => listener(token));
  return token;
}

function addListener(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const AndroidImportance = { HIGH: 6 };
export const setNotificationHandler = jest.fn();

export async function setNotificationChannelAsync(channelId: string) {
  device.calls.push(`channel ${channelId}`);
}

export async function getPermissionsAsync() {
  return device.permission;
}

export async function requestPermissionsAsync() {
  device.calls.push("prompt");
  device.permission = device.promptAnswer;
  return device.permission;
}

/** Also calls the token listeners, as the native module does. */
export async function getDevicePushTokenAsync() {
  device.calls.push("token");
  return emitToken("native-token");
}

export function addPushTokenListener(listener: Listener) {
  return addListener(device.tokenListeners, listener);
}

export function addNotificationResponseReceivedListener(listener: Listener) {
  return addListener(device.responseListeners, listener);
}

export function getLastNotificationResponse() {
  return device.lastResponse;
}

export function clearLastNotificationResponse() {
  device.lastResponse = null;
}
