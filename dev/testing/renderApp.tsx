import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import { act, renderRouter } from "expo-router/testing-library";

import { createSessionStorage } from "@/features/auth/infrastructure/sessionStorage";
import { type Services, ServicesContext } from "@/shared/services/services";

import { FakeServer } from "../fake-server/fakeServer";
import { addAccount, type FakeAccount } from "../fake-server/state";
import { createFakeServices } from "../fakes/fakeServices";
import { FakeWebSocket } from "../fakes/fakeWebSocket";

configure({ asyncUtilTimeout: 5_000 });

/** An in-memory server with one account, to arrange before `renderApp`. */
export function createBackend(profile?: Partial<FakeAccount["profile"]>) {
  const server = new FakeServer();
  return { server, account: addAccount(server.state, profile) };
}

interface RenderOptions {
  server: FakeServer;
  /** Omit it to start signed out, or with whichever session the device has stored. */
  account?: FakeAccount;
  url?: string;
  services?: Partial<Services>;
}

/** Renders the real routes. Unmounting the result and calling this again is an app restart. */
export async function renderApp({ server, account, url = "/", ...options }: RenderOptions) {
  const services: Services = {
    ...createFakeServices(),
    config: { apiUrl: "https://api.example.org", websiteUrl: "https://example.org" },
    fetch: server.fetch,
    createWebSocket: (socketUrl) => new FakeWebSocket(socketUrl),
    ...options.services,
  };
  if (account) {
    const session = {
      userId: account.profile.id,
      token: account.tokens[0]!,
      issuedAtMs: Date.now(),
    };
    await createSessionStorage(services.tokenStorage, AsyncStorage).write(session);
  }
  const result = renderRouter("./src/app", {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { unmount: result.unmount, services };
}
