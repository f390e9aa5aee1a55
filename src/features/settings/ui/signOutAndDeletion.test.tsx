import AsyncStorage from "@react-native-async-storage/async-storage";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { pressButton } from "@dev/testing/interactions";
import { createBackend, renderApp } from "@dev/testing/renderApp";
import { addReport } from "@dev/testing/reportFixtures";
import { createListBackend, findRow, toggleRow } from "@dev/testing/shoppingScreen";
import { signInWithCode } from "@dev/testing/signIn";

type Backend = ReturnType<typeof createBackend>;

async function openSettings(backend: Backend = createBackend()) {
  await renderApp({ ...backend, url: "/settings" });
  await screen.findByText(backend.account.profile.email);
  return backend;
}

async function openReportsConfirmation() {
  const backend = createBackend();
  addReport(backend.account);
  await openSettings(backend);
  await pressButton("Delete account");
  await pressButton("Delete my account");
  await screen.findByText("Delete your reports too?");
  return backend;
}

async function listStoredKeys({ account }: Backend) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(account.profile.id));
}

describe("sign-out", () => {
  test("works when the profile cannot be loaded", async () => {
    const backend = createBackend();
    backend.server.isReachable = false;
    await renderApp({ ...backend, url: "/settings" });

    await pressButton("Sign out");
    await pressButton("Yes, sign out");

    expect(await screen.findByRole("button", { name: "Continue with email" })).toBeOnTheScreen();
  });

  test("warns about unsynced edits", async () => {
    const backend = createListBackend("Limes");
    await renderApp(backend);
    await findRow("Limes");
    backend.server.isReachable = false;
    await toggleRow("Limes");
    act(() => router.navigate("/settings"));

    await pressButton("Sign out");

    expect(screen.getByText(/You have 1 change waiting to sync/)).toBeOnTheScreen();
  });

  test("leaves the next user at Home", async () => {
    const { server } = await openSettings();
    await pressButton("Sign out");
    await pressButton("Yes, sign out");

    await signInWithCode(server, "other@example.org");

    expect(screen).toHavePathname("/");
  });
});

describe("account deletion", () => {
  test("without reports takes one confirmation", async () => {
    const { server } = await openSettings();

    await pressButton("Delete account");
    await pressButton("Delete my account");

    expect(await screen.findByText(/have been deleted/)).toBeOnTheScreen();
    expect(server.state.accounts).toEqual([]);
  });

  test("cancelled at the first confirmation deletes nothing", async () => {
    const { server } = await openSettings();

    await pressButton("Delete account");
    await pressButton("Cancel");

    expect(server.requests).not.toContain("DELETE /v1/me");
  });

  test("cancelled at the second confirmation deletes nothing", async () => {
    const { server } = await openReportsConfirmation();

    await pressButton("Cancel");

    expect(server.state.accounts).toHaveLength(1);
  });

  test("cannot pass both confirmations with a double tap", async () => {
    await openReportsConfirmation();

    expect(screen.getByRole("button", { name: "Delete reports and account" })).toBeDisabled();
  });

  test("confirmed twice deletes the account on the server and the device", async () => {
    const backend = await openReportsConfirmation();

    fireEvent.press(screen.getByRole("checkbox"));
    await pressButton("Delete reports and account");

    await screen.findByText(/have been deleted/);
    expect(backend.server.state.accounts).toEqual([]);
    expect(await listStoredKeys(backend)).toEqual([]);
  });

  test("offline shows the error and keeps the user signed in", async () => {
    const { server } = await openSettings();
    server.isReachable = false;

    await pressButton("Delete account");
    await pressButton("Delete my account");

    expect(await screen.findByText(/can’t reach Innerleaf/)).toBeOnTheScreen();
    expect(screen).toHavePathname("/settings");
  });

  test("repeated after a lost response erases the drafts", async () => {
    const backend = await openSettings();
    await AsyncStorage.setItem(`data.${backend.account.profile.id}.draft`, "{}");
    backend.server.state.accounts = [];

    await pressButton("Delete account");
    await pressButton("Delete my account");

    await screen.findByRole("button", { name: "Continue with email" });
    expect(await listStoredKeys(backend)).toEqual([]);
  });
});
