import { addAccount } from "@dev/fake-server/state";
import { nameChannel, runPendingWork, SessionHarness } from "@dev/testing/sessionHarness";

let harness: SessionHarness;

beforeEach(() => {
  jest.useFakeTimers();
  harness = new SessionHarness();
});

afterEach(() => harness.stopApp());

/** Leaves one queued edit that the server answered with 401. */
async function expireTokenDuringEdit() {
  const getState = await harness.startSignedIn();
  harness.account.tokens = ["next-token"];
  await getState().scope!.syncQueue.enqueue(nameChannel, ["Maya"]);
  await runPendingWork();
  return getState;
}

describe("an expired token", () => {
  test("signs out with the number of waiting changes", async () => {
    const getState = await expireTokenDuringEdit();

    expect(getState().notice).toEqual({ reason: "expired", pendingChangeCount: 1 });
  });

  test("erases the cache and keeps the drafts", async () => {
    const { queryClient, credentials } = (await harness.startSignedIn())().scope!;
    queryClient.setQueryData(["reports"], []);
    await runPendingWork();

    credentials.onUnauthorized();
    await runPendingWork();

    expect(await harness.listStoredNamespaces()).toEqual(["data"]);
  });

  test("keeps the queue for the same user", async () => {
    await expireTokenDuringEdit();

    await harness.startSignedIn();
    await runPendingWork();

    expect(harness.account.profile.displayName).toBe("Maya");
  });

  test("never sends the queue as another user", async () => {
    const otherAccount = addAccount(harness.server.state);
    await expireTokenDuringEdit();

    await harness.startSignedIn(otherAccount);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(otherAccount.profile.displayName).toBeNull();
  });

  test("of an earlier session does not end the current one", async () => {
    const getState = await harness.startSignedIn();
    const earlierCredentials = getState().scope!.credentials;
    await getState().signOut();
    await getState().signIn({ user: harness.account.profile, token: "next-token" });

    earlierCredentials.onUnauthorized();

    expect(getState().status).toBe("signedIn");
  });
});
