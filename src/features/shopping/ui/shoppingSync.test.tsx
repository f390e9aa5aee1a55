import { focusManager, onlineManager } from "@tanstack/react-query";
import { act, screen } from "expo-router/testing-library";

import { REQUEST_TIMEOUT_MS } from "@/shared/api/client";
import type { FakeServer } from "@dev/fake-server/fakeServer";
import { addAccount } from "@dev/fake-server/state";
import { advanceTime, pressButton } from "@dev/testing/interactions";
import { renderApp } from "@dev/testing/renderApp";
import { buildShoppingItem, getTicksByText } from "@dev/testing/shoppingFixtures";
import { addItem, createListBackend, findRow, toggleRow } from "@dev/testing/shoppingScreen";

const SYNC_REQUEST = "POST /v1/shopping-items/sync";

type Handler = (request: Request) => Promise<Response>;

/** Services that pass each successive sync request to one handler, and later ones to `server`. */
function interceptSyncs(server: FakeServer, ...handlers: Handler[]) {
  return {
    fetch(request: Request) {
      const handler = request.url.endsWith("/shopping-items/sync") ? handlers.shift() : undefined;
      return (handler ?? server.fetch)(request);
    },
  };
}

function respondWith(status: number, body: object): Handler {
  return async () => new Response(JSON.stringify(body), { status });
}

function respondAfter(delayMs: number, server: FakeServer): Handler {
  return (request) =>
    new Promise((resolve) => setTimeout(() => resolve(server.fetch(request)), delayMs));
}

const hangUntilAborted: Handler = (request) =>
  new Promise((_, reject) => request.signal.addEventListener("abort", reject));

async function setOnline(server: FakeServer, isOnline: boolean) {
  server.isReachable = isOnline;
  act(() => onlineManager.setOnline(isOnline));
  await advanceTime();
}

/** Leaves a tick of Milk queued on the device, after a 500 and then a 401. */
async function tickWhileTokenExpires(backend: ReturnType<typeof createListBackend>) {
  const services = interceptSyncs(
    backend.server,
    respondWith(500, { errorCode: "internal_error" }),
    respondWith(401, { errorCode: "unauthorized" }),
  );
  const app = await renderApp({ ...backend, services });
  await toggleRow("Milk");
  await advanceTime(1_000);
  expect(screen).toHavePathname("/welcome");
  app.unmount();
}

test("a tick made while another is in flight stays ticked, and both arrive", async () => {
  const backend = createListBackend("Apples", "Bread");
  const slowResponse = respondAfter(2_000, backend.server);
  await renderApp({
    ...backend,
    services: interceptSyncs(backend.server, slowResponse, slowResponse),
  });
  await toggleRow("Apples");

  await toggleRow("Bread");
  await advanceTime(3_000);
  expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(2);
  await advanceTime(2_000);

  expect(getTicksByText(backend.account.shoppingItems)).toEqual({ Apples: true, Bread: true });
});

test("items cleared offline are gone on the phone and the server after a restart", async () => {
  const backend = createListBackend("Milk", buildShoppingItem("Rice", { checked: true }));
  const app = await renderApp(backend);
  await findRow("Rice");
  await setOnline(backend.server, false);
  await pressButton("Clear ticked");
  app.unmount();

  await renderApp(backend);
  await findRow("Milk");
  expect(screen.queryByText("Rice")).toBeNull();
  await setOnline(backend.server, true);

  expect(getTicksByText(backend.account.shoppingItems)).toEqual({ Milk: false });
});

test("after a 500 and a 401, the edit arrives once when the same user signs in", async () => {
  const backend = createListBackend("Milk");
  await tickWhileTokenExpires(backend);

  await renderApp(backend);
  await advanceTime(60_000);

  expect(getTicksByText(backend.account.shoppingItems)).toEqual({ Milk: true });
  expect(backend.server.requests.filter((request) => request === SYNC_REQUEST)).toHaveLength(1);
});

test("a queued edit is not shown to or sent as another user", async () => {
  const backend = createListBackend("Milk");
  await tickWhileTokenExpires(backend);

  await renderApp({ ...backend, account: addAccount(backend.server.state) });

  expect(await screen.findByText("Your list is empty")).toBeOnTheScreen();
  expect(backend.server.requests).not.toContain(SYNC_REQUEST);
});

test("the list stays editable while a request hangs, which times out and is retried", async () => {
  const backend = createListBackend("Milk");
  await renderApp({ ...backend, services: interceptSyncs(backend.server, hangUntilAborted) });
  await toggleRow("Milk");

  await addItem("Foil");
  expect(await findRow("Foil")).toBeOnTheScreen();
  await advanceTime(REQUEST_TIMEOUT_MS + 1_000);

  expect(getTicksByText(backend.account.shoppingItems)).toEqual({ Milk: true, Foil: false });
});

test("the banner counts the changes that are waiting", async () => {
  const backend = createListBackend("Milk");
  await renderApp(backend);
  await findRow("Milk");
  await setOnline(backend.server, false);

  await toggleRow("Milk");
  await addItem("Foil");

  expect(screen.getByText("You are offline. 2 changes will sync later.")).toBeOnTheScreen();
});

test("returning to the foreground sends a waiting change before the backoff ends", async () => {
  const backend = createListBackend("Milk");
  const services = interceptSyncs(backend.server, respondWith(503, {}));
  await renderApp({ ...backend, services });
  await toggleRow("Milk");

  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
  await advanceTime();

  expect(getTicksByText(backend.account.shoppingItems)).toEqual({ Milk: true });
});

test("the user is told which item the server rejected, and the others stay", async () => {
  const backend = createListBackend("Milk");
  const rejectAddition: Handler = async (request) => {
    const [{ id }] = (await request.json()).changes;
    const rejectedChanges = [{ id, reason: "too_many_items", message: "" }];
    const result = { items: backend.account.shoppingItems, mergedIds: {}, rejectedChanges };
    return respondWith(200, result)(request);
  };
  await renderApp({ ...backend, services: interceptSyncs(backend.server, rejectAddition) });
  await findRow("Milk");

  await addItem("Foil");

  expect(screen.getByText(/^“Foil” couldn’t be added. Your list is full/)).toBeOnTheScreen();
  expect(screen.getAllByRole("checkbox")).toEqual([await findRow("Milk")]);
});
