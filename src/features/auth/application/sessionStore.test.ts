import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { z } from "zod";

import type { KeyValueStorage } from "@/shared/storage/keyValueStorage";
import type { SyncChannel } from "@/shared/sync/syncChannel";
import { FakeServer } from "@dev/fake-server/fakeServer";
import { addAccount, type FakeAccount } from "@dev/fake-server/state";
import { FakeFileSharer } from "@dev/fakes/fakeFileSharer";
import { createFakeServices } from "@dev/fakes/fakeServices";

import { createSessionStore } from "./sessionStore";

const DAY_MS = 24 * 60 * 60 * 1000;
const REFRESH_REQUEST = "POST /v1/auth/session/refresh";

const SHARED_FILE = { name: "data.json", content: "{}", mimeType: "text/json", uti: "public.json" };

const nameChannel: SyncChannel<string> = {
  name: "name",
  changeSchema: z.string(),
  maxBatchSize: 1,
  async sendChanges([displayName], { api }) {
    await api.PATCH("/v1/me", { body: { displayName } });
  },
};

let server: FakeServer;
let account: FakeAccount;
let keychain: Map<string, string>;
let tokenStorage: KeyValueStorage;
let fileSharer: FakeFileSharer;
let stopApp: (() => void) | undefined;

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeServer();
  account = addAccount(server.state);
  fileSharer = new FakeFileSharer();
  keychain = new Map();
  tokenStorage = {
    getItem: async (key) => keychain.get(key) ?? null,
    setItem: async (key, value) => void keychain.set(key, value),
    removeItem: async (key) => void keychain.delete(key),
  };
});

afterEach(() => stopApp?.());

const runPendingWork = () => jest.advanceTimersByTimeAsync(10);

/** Calling it again is an app restart. */
async function startApp() {
  stopApp?.();
  const config = { apiUrl: "https://api.example.org", websiteUrl: "" };
  const services = {
    ...createFakeServices(),
    config,
    tokenStorage,
    fileSharer,
    fetch: server.fetch,
  };
  const store = createSessionStore(services, [nameChannel]);
  stopApp = store.getState().start();
  await runPendingWork();
  return store.getState;
}

async function startSignedIn({ profile, tokens }: FakeAccount = account) {
  const getState = await startApp();
  await getState().signIn({ user: profile, token: tokens[0] });
  return getState;
}

async function signOutOffline() {
  const getState = await startSignedIn();
  server.isReachable = false;
  onlineManager.setOnline(false);
  await getState().signOut();
  await runPendingWork();
}

/** Leaves one queued edit that the server answered with 401. */
async function expireTokenDuringEdit() {
  const getState = await startSignedIn();
  account.tokens = ["next-token"];
  await getState().scope!.syncQueue.enqueue(nameChannel, ["Maya"]);
  await runPendingWork();
  return getState;
}

async function listStoredNamespaces() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes(account.profile.id));
  return [...new Set(keys.map((key) => key.split(".")[0]))].sort();
}

describe("start-up", () => {
  test("restores the session without the server", async () => {
    await startSignedIn();
    server.isReachable = false;

    const getState = await startApp();

    expect(getState().scope?.userId).toBe(account.profile.id);
  });

  test("does not sign in with a Keychain token that survived a reinstall", async () => {
    await startSignedIn();
    await AsyncStorage.clear();

    const getState = await startApp();

    expect(getState()).toMatchObject({ status: "signedOut", notice: null });
  });

  test("revokes a Keychain token that survived a reinstall", async () => {
    await startSignedIn();
    await AsyncStorage.clear();

    await startApp();

    expect(account.tokens).toEqual([]);
  });

  test("treats a damaged session as signed out", async () => {
    keychain.set("session", "{");

    expect((await startApp())().status).toBe("signedOut");
  });

  test("removes a file that the previous process shared", async () => {
    await startSignedIn();
    await fileSharer.shareTextFile(SHARED_FILE);

    await startApp();

    expect(fileSharer.sharedFiles).toEqual([]);
  });

  test("reports a storage failure", async () => {
    jest.spyOn(tokenStorage, "getItem").mockRejectedValue(new Error("Keychain is locked"));

    const getState = await startApp();

    expect(getState()).toMatchObject({ status: "signedOut", notice: { reason: "restoreFailed" } });
  });

  test("keeps the session through a storage failure", async () => {
    await startSignedIn();
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error("Disk I/O error"));
    await startApp();

    expect((await startApp())().status).toBe("signedIn");
  });
});

test("a sign-in that cannot be stored lasts until the app closes", async () => {
  jest.spyOn(tokenStorage, "setItem").mockRejectedValue(new Error("Keystore is unavailable"));

  expect((await startSignedIn())().status).toBe("signedIn");
});

describe("token renewal", () => {
  test("is skipped for a token under a day old", async () => {
    await startSignedIn();

    await startApp();

    expect(server.requests).not.toContain(REFRESH_REQUEST);
  });

  test("at start-up stores the new token", async () => {
    await startSignedIn();
    jest.setSystemTime(Date.now() + 28 * DAY_MS);
    await startApp();

    const getState = await startApp();

    expect(getState().scope!.credentials.getToken()).toBe(account.tokens[1]);
  });

  test("on return to the foreground switches requests to the new token", async () => {
    const getState = await startSignedIn();
    focusManager.setFocused(false);
    jest.setSystemTime(Date.now() + DAY_MS);

    focusManager.setFocused(true);
    await runPendingWork();

    expect(getState().scope!.credentials.getToken()).toBe(account.tokens[1]);
  });

  test("that fails leaves the user signed in", async () => {
    await startSignedIn();
    jest.setSystemTime(Date.now() + DAY_MS);
    server.isReachable = false;

    expect((await startApp())().status).toBe("signedIn");
  });

  test("that is answered after sign-out does not store the session again", async () => {
    const getState = await startSignedIn();
    jest.setSystemTime(Date.now() + DAY_MS);
    onlineManager.setOnline(false);
    onlineManager.setOnline(true);

    await getState().signOut();
    await runPendingWork();

    expect(server.requests).toContain(REFRESH_REQUEST);
    expect(keychain.has("session")).toBe(false);
  });
});

describe("sign-out", () => {
  test("removes shared files", async () => {
    const getState = await startSignedIn();
    await fileSharer.shareTextFile(SHARED_FILE);

    await getState().signOut();

    expect(fileSharer.sharedFiles).toEqual([]);
  });

  test("revokes the token", async () => {
    await (await startSignedIn())().signOut();
    await runPendingWork();

    expect(account.tokens).toEqual([]);
  });

  test("offline erases the cache, the drafts and the queue", async () => {
    const getState = await startSignedIn();
    const { queryClient, storage, syncQueue } = getState().scope!;
    server.isReachable = false;
    queryClient.setQueryData(["reports"], []);
    queryClient.setQueryData(["ingredients"], []);
    await storage.setItem("draft", "{}");
    await syncQueue.enqueue(nameChannel, ["Maya"]);
    expect(await listStoredNamespaces()).toEqual(["cache", "data", "file-cache", "queue"]);

    await getState().signOut();

    expect(await listStoredNamespaces()).toEqual([]);
  });

  test("offline revokes the token on reconnection", async () => {
    await signOutOffline();

    server.isReachable = true;
    onlineManager.setOnline(true);
    await runPendingWork();

    expect(account.tokens).toEqual([]);
  });

  test("offline revokes the token after a restart", async () => {
    await signOutOffline();

    server.isReachable = true;
    await startApp();

    expect(account.tokens).toEqual([]);
  });

  test("during a server outage retries the revocation", async () => {
    await signOutOffline();

    server.isReachable = true;
    await jest.advanceTimersByTimeAsync(60_000);

    expect(account.tokens).toEqual([]);
  });

  test("drops a token that the server has already revoked", async () => {
    await signOutOffline();
    account.tokens = [];

    server.isReachable = true;
    await startApp();

    expect([...keychain.values()].join()).not.toContain("token-");
  });

  test("reports data that could not be erased", async () => {
    const getState = await startSignedIn();
    jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error("Disk I/O error"));

    await getState().signOut();

    expect(getState()).toMatchObject({ status: "signedOut", notice: { reason: "eraseFailed" } });
  });
});

describe("an expired token", () => {
  test("signs out with the number of waiting changes", async () => {
    const getState = await expireTokenDuringEdit();

    expect(getState().notice).toEqual({ reason: "expired", pendingChangeCount: 1 });
  });

  test("erases the cache and keeps the drafts", async () => {
    const { queryClient, credentials } = (await startSignedIn())().scope!;
    queryClient.setQueryData(["reports"], []);
    await runPendingWork();

    credentials.onUnauthorized();
    await runPendingWork();

    expect(await listStoredNamespaces()).toEqual(["data"]);
  });

  test("keeps the queue for the same user", async () => {
    await expireTokenDuringEdit();

    await startSignedIn();
    await runPendingWork();

    expect(account.profile.displayName).toBe("Maya");
  });

  test("never sends the queue as another user", async () => {
    const otherAccount = addAccount(server.state);
    await expireTokenDuringEdit();

    await startSignedIn(otherAccount);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(otherAccount.profile.displayName).toBeNull();
  });

  test("of an earlier session does not end the current one", async () => {
    const getState = await startSignedIn();
    const earlierCredentials = getState().scope!.credentials;
    await getState().signOut();
    await getState().signIn({ user: account.profile, token: "next-token" });

    earlierCredentials.onUnauthorized();

    expect(getState().status).toBe("signedIn");
  });
});
