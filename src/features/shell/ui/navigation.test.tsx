import { fireEvent, screen } from "expo-router/testing-library";

import { createBackend, renderApp } from "@dev/testing/renderApp";

test("a signed-out user is taken to the welcome screen", async () => {
  await renderApp({ server: createBackend().server, url: "/report" });

  expect(screen).toHavePathname("/welcome");
});

test("a tab opens its screen", async () => {
  await renderApp(createBackend());

  fireEvent.press(await screen.findByRole("tab", { name: "Report" }));

  expect(await screen.findByRole("heading", { name: "Your report" })).toBeOnTheScreen();
});

test("an unknown link offers a way to Home", async () => {
  await renderApp({ ...createBackend(), url: "/missing" });

  expect(await screen.findByRole("button", { name: "Go to Home" })).toBeOnTheScreen();
});
