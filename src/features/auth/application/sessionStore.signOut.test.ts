import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";

import {
  nameChannel,
  runPendingWork,
  SessionHarness,
  SHARED_FILE,
} from "@dev/testing/sessionHarness";

let harness: SessionHarness;

beforeEach(() => {
  jest.useFakeTimers();
  harness = new SessionHarness();
});

afterEach(() => harness.stopApp());

async function signOutOffline() {
  const getState = await harness.startSignedIn();
  harness.server.isReachable = false;
  onlineManager.setOnline(false);
  await getState().signOut();
  await runPendingWork();
}

describe("sign-out", () => {
  test("removes shared files", async () => {
    const getState = await harness.startSignedIn();
    await harness.fileSharer.shareTextFile(SHARED_FILE);

    await getState().signOut();

    expect(harness.fileSharer.sharedFiles).toEqual([]);
  });

  test("revokes the token", async () => {
    await (await harness.startSignedIn())().signOut();
    await runPendingWork();

    expect(harness.account.tokens).toEqual([]);
  });

  test("offline erases the cache, the drafts and the queue", async () => {
    const getState = await harness.startSignedIn();
    const { queryClient, storage, syncQueue } = getState().scope!;
    harness.server.isReachable = false;
    queryClient.setQueryData(["reports"], []);
    queryClient.setQueryData(["ingredients"], []);
    await storage.setItem("draft", "{}");
    await syncQueue.enqueue(nameChannel, ["Maya"]);
    expect(await harness.listStoredNamespaces()).toEqual(["cache", "data", "file-cache", "queue"]);

    await getState().signOut();

    expect(await harness.listStoredNamespaces()).toEqual([]);
  });

  test("offline revokes the token on reconnection", async () => {
    await signOutOffline();

    harness.server.isReachable = true;
    onlineManager.setOnline(true);
    await runPendingWork();

    expect(harness.account.tokens).toEqual([]);
  });

  test("offline revokes the token after a restart", async () => {
    await signOutOffline();

    harness.server.isReachable = true;
    await harness.startApp();

    expect(harness.account.tokens).toEqual([]);
  });

  test("during a server outage retries the revocation", async () => {
    await signOutOffline();

    harness.server.isReachable = true;
    await jest.advanceTimersByTimeAsync(60_000);

    expect(harness.account.tokens).toEqual([]);
  });

  test("drops a token that the server has already revoked", async () => {
    await signOutOffline();
    harness.account.tokens = [];

    harness.server.isReachable = true;
    await harness.startApp();

    expect([...harness.tokenStorage.values.values()].join()).not.toContain("token-");
  });

  test("reports data that could not be erased", async () => {
    const getState = await harness.startSignedIn();
    jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error("Disk I/O error"));

    await getState().signOut();

    expect(getState()).toMatchObject({ status: "signedOut", notice: { reason: "eraseFailed" } });
  });
});
