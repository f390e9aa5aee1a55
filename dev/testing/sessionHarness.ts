import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import { createSessionStore } from "@/features/auth/application/sessionStore";
import type { SyncChannel } from "@/shared/sync/syncChannel";
import { FakeServer } from "@dev/fake-server/fakeServer";
import { addAccount, type FakeAccount } from "@dev/fake-server/state";
import { FakeFileSharer } from "@dev/fakes/fakeFileSharer";
import { createFakeServices } from "@dev/fakes/fakeServices";

import { createMemoryStorage } from "./memoryStorage";

export const SHARED_FILE = {
  name: "data.json",
  content: "{}",
  mimeType: "text/json",
  uti: "public.json",
};

export const nameChannel: SyncChannel<string> = {
  name: "name",
  changeSchema: z.string(),
  maxBatchSize: 1,
  async sendChanges([displayName], { api }) {
    await api.PATCH("/v1/me", { body: { displayName } });
  },
};

export const runPendingWork = () => jest.advanceTimersByTimeAsync(10);

/** One phone's session store, and a server with one account. It needs Jest's fake timers. */
export class SessionHarness {
  readonly server = new FakeServer();
  readonly account = addAccount(this.server.state);
  readonly tokenStorage = createMemoryStorage();
  readonly fileSharer = new FakeFileSharer();
  stopApp = () => {};

  /** Calling it again is an app restart. */
  async startApp() {
    this.stopApp();
    const services = {
      ...createFakeServices(),
      config: { apiUrl: "https://api.example.org", websiteUrl: "" },
      tokenStorage: this.tokenStorage,
      fileSharer: this.fileSharer,
      fetch: this.server.fetch,
    };
    const store = createSessionStore(services, [nameChannel]);
    this.stopApp = store.getState().start();
    await runPendingWork();
    return store.getState;
  }

  async startSignedIn({ profile, tokens }: FakeAccount = this.account) {
    const getState = await this.startApp();
    await getState().signIn({ user: profile, token: tokens[0] });
    return getState;
  }

  async listStoredNamespaces() {
    const keys = await AsyncStorage.getAllKeys();
    const accountKeys = keys.filter((key) => key.includes(this.account.profile.id));
    return [...new Set(accountKeys.map((key) => key.split(".")[0]))].sort();
  }
}
