import { fireEvent, screen, waitFor } from "expo-router/testing-library";
import { Linking, Switch } from "react-native";

import { HEALTH_ADVISORY } from "@/shared/healthAdvisory";
import type { FakeAccount } from "@dev/fake-server/state";
import { FakeFileSharer } from "@dev/fakes/fakeFileSharer";
import { pressButton } from "@dev/testing/interactions";
import { createBackend, renderApp } from "@dev/testing/renderApp";

async function openSettings(profile?: Partial<FakeAccount["profile"]>) {
  const backend = createBackend(profile);
  const fileSharer = new FakeFileSharer();
  await renderApp({ ...backend, url: "/settings", services: { fileSharer } });
  await screen.findByText(backend.account.profile.email);
  return { ...backend, fileSharer };
}

describe("profile", () => {
  test("a saved name shows in Settings", async () => {
    await openSettings();
    await pressButton("Edit profile");
    fireEvent.changeText(await screen.findByLabelText("Name"), " Maya ");

    await pressButton("Save");

    await waitFor(() => expect(screen).toHavePathname("/settings"));
    expect(screen.getAllByText("Maya")).toHaveLength(2);
  });

  test("a two-digit year gets an inline error", async () => {
    await openSettings();
    await pressButton("Edit profile");
    fireEvent.changeText(await screen.findByLabelText("Year of birth"), "90");

    await pressButton("Save");

    expect(await screen.findByText(/Enter a four-digit year/)).toBeOnTheScreen();
  });

  test("a failed save keeps the typed name", async () => {
    const { server } = await openSettings();
    await pressButton("Edit profile");
    fireEvent.changeText(await screen.findByLabelText("Name"), "Maya");
    server.isReachable = false;

    await pressButton("Save");

    expect(await screen.findByText(/can’t reach Innerleaf/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Maya");
  });

  test("going back with a change asks before it discards it", async () => {
    await openSettings();
    await pressButton("Edit profile");
    fireEvent.changeText(await screen.findByLabelText("Name"), "Maya");

    await pressButton("Back");
    await pressButton("Discard changes");

    await waitFor(() => expect(screen).toHavePathname("/settings"));
  });
});

describe("diet and allergies", () => {
  test("an allergy and an excluded food are added to the existing ones", async () => {
    const { account } = await openSettings({ allergies: ["milk"] });
    await pressButton("Edit diet and allergies");
    fireEvent.press(await screen.findByRole("checkbox", { name: "Sesame" }));
    fireEvent.changeText(screen.getByLabelText("Other foods you can’t eat"), "kiwi");
    await pressButton("Add");

    await pressButton("Save");

    await waitFor(() => expect(screen).toHavePathname("/settings"));
    expect(account.profile).toMatchObject({
      allergies: ["milk", "sesame"],
      excludedFoods: ["kiwi"],
    });
  });

  test("a new diet keeps an allergy that another device added", async () => {
    const { account } = await openSettings();
    await pressButton("Edit diet and allergies");
    fireEvent.press(await screen.findByRole("radio", { name: "Vegan" }));
    account.profile.allergies = ["peanuts"];

    await pressButton("Save");

    await waitFor(() => expect(screen).toHavePathname("/settings"));
    expect(account.profile).toMatchObject({ dietType: "vegan", allergies: ["peanuts"] });
  });
});

describe("notifications", () => {
  test("the switch saves notifyResults", async () => {
    const { account } = await openSettings();

    fireEvent(screen.getByLabelText("Notifications"), "valueChange", false);

    await waitFor(() => expect(account.profile.notifyResults).toBe(false));
  });

  test("the switch goes back when the save fails", async () => {
    const { server } = await openSettings();
    server.isReachable = false;

    fireEvent(screen.getByLabelText("Notifications"), "valueChange", false);

    expect(await screen.findByText(/Not saved/)).toBeOnTheScreen();
    // Testing Library cannot read the state of Android's host switch.
    await waitFor(() => expect(screen.UNSAFE_getByType(Switch).props.value).toBe(true));
  });
});

describe("password", () => {
  test("a short password gets an inline error", async () => {
    await openSettings();
    await pressButton("Set a password");
    fireEvent.changeText(await screen.findByLabelText("New password"), "too short");

    await pressButton("Save");

    expect(await screen.findByText("Use at least 12 characters.")).toBeOnTheScreen();
  });

  test("a saved password can then be changed", async () => {
    await openSettings();
    await pressButton("Set a password");
    fireEvent.changeText(await screen.findByLabelText("New password"), "correct horse battery");

    await pressButton("Save");

    expect(await screen.findByRole("button", { name: "Change password" })).toBeOnTheScreen();
  });
});

describe("export", () => {
  test("shares the account as a dated JSON file", async () => {
    const { account, fileSharer } = await openSettings();

    await pressButton(/Export my data/);

    await waitFor(() => expect(fileSharer.sharedFiles).toHaveLength(1));
    const [{ name, content }] = fileSharer.sharedFiles;
    expect(name).toMatch(/^Innerleaf data \d{4}-\d\d-\d\d\.json$/);
    expect(JSON.parse(content).profile).toEqual(account.profile);
  });

  test("offline says why nothing was shared", async () => {
    const { server } = await openSettings();
    server.isReachable = false;

    await pressButton(/Export my data/);

    expect(await screen.findByText(/can’t reach Innerleaf/)).toBeOnTheScreen();
  });
});

test("the advisory can be read again", async () => {
  await openSettings();

  await pressButton("Health advisory");

  expect(screen.getByText(HEALTH_ADVISORY)).toBeOnTheScreen();
});

test.each(["Privacy", "Support", "Licences"])("%s opens the configured website", async (title) => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await openSettings();

  await pressButton(title);

  expect(openUrl).toHaveBeenLastCalledWith(`https://example.org/${title.toLowerCase()}`);
});
