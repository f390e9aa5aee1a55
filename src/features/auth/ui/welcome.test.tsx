import { screen } from "expo-router/testing-library";

import { pressButton } from "@dev/testing/interactions";
import { createBackend, renderApp } from "@dev/testing/renderApp";
import { acknowledgeAdvisory, signInWithCode } from "@dev/testing/signIn";

test("sign-in does not open until the advisory is ticked", async () => {
  await renderApp({ server: createBackend().server });

  await pressButton("Continue with email");

  expect(screen.getByText("Tick the box to continue.")).toBeOnTheScreen();
  expect(screen).toHavePathname("/welcome");
});

test("a link to sign-in does not skip the advisory", async () => {
  await renderApp({ server: createBackend().server, url: "/sign-in/password" });

  expect(await screen.findByRole("checkbox", { name: "I understand" })).toBeOnTheScreen();
});

test("the advisory stays ticked after a restart", async () => {
  const { server } = createBackend();
  const { unmount } = await renderApp({ server });
  await acknowledgeAdvisory();
  unmount();

  await renderApp({ server });

  expect(await screen.findByRole("checkbox", { checked: true })).toBeOnTheScreen();
});

test("signing in sends the time of the acknowledgement", async () => {
  const { server, account } = createBackend();
  await renderApp({ server });

  await signInWithCode(server, account.profile.email);

  expect(Date.now() - Date.parse(account.profile.advisoryAckAt!)).toBeLessThan(60_000);
});

test("a user whose token has expired is told why they are signed out", async () => {
  const { server, account } = createBackend();

  await renderApp({ server, account: { ...account, tokens: ["expired"] }, url: "/settings" });

  expect(await screen.findByText(/Your sign-in expired/)).toBeOnTheScreen();
});

test("Retry restores the session after a storage failure", async () => {
  const backend = createBackend();
  const { unmount, services } = await renderApp(backend);
  unmount();
  const getItem = jest.fn(services.tokenStorage.getItem).mockRejectedValueOnce(new Error("Locked"));
  const tokenStorage = { ...services.tokenStorage, getItem };
  await renderApp({ server: backend.server, services: { tokenStorage } });

  await pressButton("Retry");

  expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
});
