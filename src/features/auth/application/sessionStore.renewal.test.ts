import { focusManager, onlineManager } from "@tanstack/react-query";

import { runPendingWork, SessionHarness } from "@dev/testing/sessionHarness";

const DAY_MS = 24 * 60 * 60 * 1000;
const REFRESH_REQUEST = "POST /v1/auth/session/refresh";

let harness: SessionHarness;

beforeEach(() => {
  jest.useFakeTimers();
  harness = new SessionHarness();
});

afterEach(() => harness.stopApp());

describe("token renewal", () => {
  test("is skipped for a token under a day old", async () => {
    await harness.startSignedIn();

    await harness.startApp();

    expect(harness.server.requests).not.toContain(REFRESH_REQUEST);
  });

  test("at start-up stores the new token", async () => {
    await harness.startSignedIn();
    jest.setSystemTime(Date.now() + 28 * DAY_MS);
    await harness.startApp();

    const getState = await harness.startApp();

    expect(getState().scope!.credentials.getToken()).toBe(harness.account.tokens[1]);
  });

  test("on return to the foreground switches requests to the new token", async () => {
    const getState = await harness.startSignedIn();
    focusManager.setFocused(false);
    jest.setSystemTime(Date.now() + DAY_MS);

    focusManager.setFocused(true);
    await runPendingWork();

    expect(getState().scope!.credentials.getToken()).toBe(harness.account.tokens[1]);
  });

  test("that fails leaves the user signed in", async () => {
    await harness.startSignedIn();
    jest.setSystemTime(Date.now() + DAY_MS);
    harness.server.isReachable = false;

    expect((await harness.startApp())().status).toBe("signedIn");
  });

  test("that is answered after sign-out does not store the session again", async () => {
    const getState = await harness.startSignedIn();
    jest.setSystemTime(Date.now() + DAY_MS);
    onlineManager.setOnline(false);
    onlineManager.setOnline(true);

    await getState().signOut();
    await runPendingWork();

    expect(harness.server.requests).toContain(REFRESH_REQUEST);
    expect(harness.tokenStorage.values.has("session")).toBe(false);
  });
});
