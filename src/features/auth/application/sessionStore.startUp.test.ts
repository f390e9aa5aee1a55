import AsyncStorage from "@react-native-async-storage/async-storage";

import { SessionHarness, SHARED_FILE } from "@dev/testing/sessionHarness";

let harness: SessionHarness;

beforeEach(() => {
  jest.useFakeTimers();
  harness = new SessionHarness();
});

afterEach(() => harness.stopApp());

describe("start-up", () => {
  test("restores the session without the server", async () => {
    await harness.startSignedIn();
    harness.server.isReachable = false;

    const getState = await harness.startApp();

    expect(getState().scope?.userId).toBe(harness.account.profile.id);
  });

  test("does not sign in with a Keychain token that survived a reinstall", async () => {
    await harness.startSignedIn();
    await AsyncStorage.clear();

    const getState = await harness.startApp();

    expect(getState()).toMatchObject({ status: "signedOut", notice: null });
  });

  test("revokes a Keychain token that survived a reinstall", async () => {
    await harness.startSignedIn();
    await AsyncStorage.clear();

    await harness.startApp();

    expect(harness.account.tokens).toEqual([]);
  });

  test("treats a damaged session as signed out", async () => {
    harness.tokenStorage.values.set("session", "{");

    expect((await harness.startApp())().status).toBe("signedOut");
  });

  test("removes a file that the previous process shared", async () => {
    await harness.startSignedIn();
    await harness.fileSharer.shareTextFile(SHARED_FILE);

    await harness.startApp();

    expect(harness.fileSharer.sharedFiles).toEqual([]);
  });

  test("reports a storage failure", async () => {
    jest.spyOn(harness.tokenStorage, "getItem").mockRejectedValue(new Error("Keychain is locked"));

    const getState = await harness.startApp();

    expect(getState()).toMatchObject({ status: "signedOut", notice: { reason: "restoreFailed" } });
  });

  test("keeps the session through a storage failure", async () => {
    await harness.startSignedIn();
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error("Disk I/O error"));
    await harness.startApp();

    expect((await harness.startApp())().status).toBe("signedIn");
  });
});

test("a sign-in that cannot be stored lasts until the app closes", async () => {
  jest
    .spyOn(harness.tokenStorage, "setItem")
    .mockRejectedValue(new Error("Keystore is unavailable"));

  expect((await harness.startSignedIn())().status).toBe("signedIn");
});
