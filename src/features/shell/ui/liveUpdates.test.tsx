import { focusManager } from "@tanstack/react-query";
import { act, screen } from "expo-router/testing-library";

import { FIRST_RECONNECT_DELAY_MS } from "@/shared/events/eventStream";
import { FakeWebSocket } from "@dev/fakes/fakeWebSocket";
import { buildSentKit } from "@dev/testing/kitFixtures";
import { createBackend, renderApp } from "@dev/testing/renderApp";

const OVERDUE_TEXT = "Taking longer than usual";

async function openHome() {
  const backend = createBackend();
  backend.account.kits = [buildSentKit(2)];
  const sockets: FakeWebSocket[] = [];
  const createWebSocket = (url: string) => {
    const socket = new FakeWebSocket(url);
    sockets.push(socket);
    return socket;
  };
  await renderApp({ ...backend, services: { createWebSocket } });
  await screen.findByText("Sent 2 days ago");
  return { ...backend, sockets };
}

beforeEach(() => focusManager.setFocused(true));

test("an event refetches the resource that it names", async () => {
  const { account, sockets } = await openHome();
  account.kits = [buildSentKit(29)];

  act(() => sockets[0]!.emitMessage({ type: "changed", resource: "kits" }));

  expect(await screen.findByText(OVERDUE_TEXT)).toBeOnTheScreen();
});

test("a change made while disconnected appears after the reconnect", async () => {
  const { account, sockets } = await openHome();
  sockets[0]!.emitClose(1013);
  account.kits = [buildSentKit(29)];

  await act(() => jest.advanceTimersByTimeAsync(FIRST_RECONNECT_DELAY_MS));
  act(() => sockets[1]!.emitMessage({ type: "ready" }));

  expect(await screen.findByText(OVERDUE_TEXT)).toBeOnTheScreen();
});

test("the socket closes in the background", async () => {
  const { sockets } = await openHome();

  await act(async () => focusManager.setFocused(false));

  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true]);
});

test("a new socket opens on return to the foreground", async () => {
  const { sockets } = await openHome();
  await act(async () => focusManager.setFocused(false));

  await act(async () => focusManager.setFocused(true));

  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test("a revoked session returns to the welcome screen", async () => {
  const { sockets } = await openHome();

  await act(async () => sockets[0]!.emitClose(4401));

  expect(await screen.findByRole("button", { name: "Continue with email" })).toBeOnTheScreen();
});
