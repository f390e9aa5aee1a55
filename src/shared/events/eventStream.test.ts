import { FakeWebSocket } from "@dev/fakes/fakeWebSocket";

import {
  FIRST_RECONNECT_DELAY_MS,
  IDLE_TIMEOUT_MS,
  MAX_RECONNECT_DELAY_MS,
  openEventStream,
} from "./eventStream";

const CLOSE_ABNORMAL = 1006;

function openStream() {
  const sockets: FakeWebSocket[] = [];
  const createWebSocket = (url: string) => {
    const socket = new FakeWebSocket(url);
    sockets.push(socket);
    return socket;
  };
  const credentials = { getToken: () => "session-token", onUnauthorized: jest.fn() };
  const handlers = { onReady: jest.fn(), onChange: jest.fn() };
  const config = { apiUrl: "https://api.example.org", websiteUrl: "" };
  const closeStream = openEventStream({ config, createWebSocket }, credentials, handlers);

  /** Drops the connection and returns the milliseconds until the next attempt. */
  function measureReconnectDelay() {
    const startTime = Date.now();
    sockets.at(-1)!.emitClose(CLOSE_ABNORMAL);
    jest.advanceTimersToNextTimer();
    return Date.now() - startTime;
  }
  return { sockets, credentials, handlers, closeStream, measureReconnectDelay };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.spyOn(Math, "random").mockReturnValue(1);
});

test("the token is the first message and is not in the URL", () => {
  const [socket] = openStream().sockets;

  socket!.emitOpen();

  expect(socket).toMatchObject({
    url: "wss://api.example.org/v1/events",
    sentMessages: [{ token: "session-token" }],
  });
});

test("the reconnect delay doubles up to its maximum", () => {
  const { measureReconnectDelay } = openStream();

  const delays = Array.from({ length: 7 }, measureReconnectDelay);

  expect(delays).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

test("a ready message resets the reconnect delay", () => {
  const { sockets, measureReconnectDelay } = openStream();
  measureReconnectDelay();

  sockets.at(-1)!.emitMessage({ type: "ready" });

  expect(measureReconnectDelay()).toBe(FIRST_RECONNECT_DELAY_MS);
});

test("a silent connection is replaced", () => {
  const { sockets } = openStream();

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS + FIRST_RECONNECT_DELAY_MS);

  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test("a heartbeat keeps the connection open", () => {
  const { sockets } = openStream();
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);

  sockets[0]!.emitMessage({ type: "heartbeat" });
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);

  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([false]);
});

test("a revoked token ends the session without a reconnect", () => {
  const { sockets, credentials } = openStream();

  sockets[0]!.emitClose(4401);
  jest.advanceTimersByTime(MAX_RECONNECT_DELAY_MS);

  expect(credentials.onUnauthorized).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

test("closing the stream cancels a scheduled reconnect", () => {
  const { sockets, closeStream } = openStream();
  sockets[0]!.emitClose(CLOSE_ABNORMAL);

  closeStream();
  jest.advanceTimersByTime(MAX_RECONNECT_DELAY_MS);

  expect(sockets).toHaveLength(1);
});

test("a message that arrives after closing is ignored", () => {
  const { sockets, handlers, closeStream } = openStream();
  closeStream();

  sockets[0]!.emitMessage({ type: "changed", resource: "kits" });

  expect(handlers.onChange).not.toHaveBeenCalled();
});
