import { focusManager } from "@tanstack/react-query";
import { router } from "expo-router";
import { act, screen, waitFor } from "expo-router/testing-library";
import { Linking } from "react-native";

import { FAKE_PUSH_TOKEN, FakePushGateway } from "@dev/fakes/fakePushGateway";
import { pressButton } from "@dev/testing/interactions";
import { buildKit, buildSentKit, KIT_CODE } from "@dev/testing/kitFixtures";
import { createBackend, renderApp } from "@dev/testing/renderApp";
import { signInWithCode } from "@dev/testing/signIn";

import { PUSH_OFFER_TITLE } from "./components/PushOffer";

const ACTIVE_NOTE = "We’ll notify you when it’s ready";

function createDevice(
  gatewayState: Partial<FakePushGateway> = {},
  profile?: Parameters<typeof createBackend>[0],
) {
  const pushGateway = Object.assign(new FakePushGateway(), gatewayState);
  return { ...createBackend(profile), pushGateway, services: { pushGateway } };
}

type Device = ReturnType<typeof createDevice>;

async function markKitSent(device: Device) {
  device.account.kits = [buildKit({ status: "questionnaire_done", questionnaireSubmitted: true })];
  await renderApp({ ...device, url: `/kits/${KIT_CODE}` });
  await pressButton("Mark as sent");
  await pressButton("Confirm");
  await waitFor(() => expect(screen.queryByRole("button", { name: "Confirm" })).toBeNull());
}

async function returnHome() {
  await waitFor(() => expect(screen.queryByText(PUSH_OFFER_TITLE)).toBeNull());
  act(() => router.dismissTo("/"));
  await screen.findByText("Sent today");
}

async function resumeApp() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
}

async function expectServerToken({ account }: Device, token: string | null) {
  await waitFor(() => expect(account.profile.pushToken).toBe(token));
}

describe("after Mark as sent", () => {
  test("the reason comes before the system's prompt", async () => {
    const device = createDevice();

    await markKitSent(device);

    expect(screen.getByText(PUSH_OFFER_TITLE)).toBeOnTheScreen();
    expect(device.pushGateway.promptCount).toBe(0);
  });

  test("accepting stores the token, and Home says that a notification will come", async () => {
    const device = createDevice();
    await markKitSent(device);

    await pressButton("Notify me");
    await returnHome();

    expect(device.account.profile.pushToken).toBe(FAKE_PUSH_TOKEN);
    expect(await screen.findByText(ACTIVE_NOTE)).toBeOnTheScreen();
  });

  test("a refusal leaves the token empty and Home showing status only", async () => {
    const device = createDevice({ promptAnswer: "denied" });
    await markKitSent(device);

    await pressButton("Notify me");
    await returnHome();

    expect(device.account.profile.pushToken).toBeNull();
    expect(screen.queryByText(ACTIVE_NOTE)).toBeNull();
  });

  test("Not now does not use up the system's prompt", async () => {
    const device = createDevice();
    await markKitSent(device);

    await pressButton("Not now");
    await returnHome();

    expect(device.pushGateway.promptCount).toBe(0);
  });

  test("a failed save is shown", async () => {
    const device = createDevice();
    await markKitSent(device);
    device.server.isReachable = false;

    await pressButton("Notify me");

    expect(await screen.findByText(/We can’t reach Innerleaf/)).toBeOnTheScreen();
  });

  test.each([
    ["the permission is granted", { permission: "granted" }, {}],
    ["the permission is denied", { permission: "denied" }, {}],
    ["notifications are off", {}, { notifyResults: false }],
  ] as const)("nothing is offered when %s", async (_, gatewayState, profile) => {
    await markKitSent(createDevice(gatewayState, profile));

    expect(screen.queryByText(PUSH_OFFER_TITLE)).toBeNull();
  });
});

describe("without a prompt", () => {
  test("a new sign-in registers the device", async () => {
    const device = createDevice({ permission: "granted" });
    await renderApp({ server: device.server, services: device.services });

    await signInWithCode(device.server, device.account.profile.email);

    await expectServerToken(device, FAKE_PUSH_TOKEN);
  });

  test("a changed token is stored", async () => {
    const device = createDevice({ permission: "granted" });
    await renderApp(device);
    await expectServerToken(device, FAKE_PUSH_TOKEN);

    act(() => device.pushGateway.changeToken("new-token"));

    await expectServerToken(device, "new-token");
  });

  test("a failed registration is repeated at the next resume", async () => {
    const device = createDevice({ permission: "granted" });
    device.server.isReachable = false;
    await renderApp(device);
    await act(() => jest.advanceTimersByTimeAsync(5_000));
    device.server.isReachable = true;

    await resumeApp();

    await expectServerToken(device, FAKE_PUSH_TOKEN);
  });

  test("a permission withdrawn in the phone's settings removes the token", async () => {
    const device = createDevice({ permission: "granted" });
    device.account.kits = [buildSentKit(2)];
    await renderApp(device);
    await screen.findByText(ACTIVE_NOTE);
    device.pushGateway.permission = "denied";

    await resumeApp();

    await expectServerToken(device, null);
  });
});

describe("in Settings", () => {
  test("Allow registers the device", async () => {
    const device = createDevice();
    await renderApp({ ...device, url: "/settings" });

    await pressButton("Allow");

    await expectServerToken(device, FAKE_PUSH_TOKEN);
  });

  test("a denied permission leads to the phone's settings", async () => {
    const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
    await renderApp({ ...createDevice({ permission: "denied" }), url: "/settings" });

    await pressButton("Change");

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
