import { test } from "@playwright/test";

import type { ApiClient } from "@/shared/api/client";
import { FakeServer } from "@dev/fake-server/fakeServer";
import { addAccount } from "@dev/fake-server/state";
import { buildFoodScores } from "@dev/testing/foodFixtures";
import { buildRecipe } from "@dev/testing/recipeFixtures";
import { addReport } from "@dev/testing/reportFixtures";

import { createAccount, createClient } from "./accounts";
import { generateKitCode, registerKit } from "./kits";

export interface Backend {
  /** Returns a client that is signed in to a new, empty account. */
  signUp(): Promise<ApiClient>;
  /** The same, for an account with one report that has foods and supplements. */
  signUpWithReport(): Promise<ApiClient>;
  /** Returns the code of a new, unlinked kit. */
  registerKit(): Promise<string>;
}

function createRealBackend(): Backend {
  return {
    signUp: async () => (await createAccount("new")).api,
    signUpWithReport: async () => (await createAccount("one-report")).api,
    registerKit,
  };
}

function createFakeBackend(): Backend {
  const server = new FakeServer();
  server.state.recipes = [buildRecipe(1, "Dal", ["lentils"]), buildRecipe(2, "Pilaf", ["rice"])];
  return {
    signUp: async () => createClient(addAccount(server.state).tokens[0], server.fetch),
    async signUpWithReport() {
      const account = addAccount(server.state);
      addReport(account, {
        foodScores: buildFoodScores(),
        supplements: [{ type: "prebiotic", name: "Psyllium husk", reason: "A soluble fibre." }],
      });
      return createClient(account.tokens[0], server.fetch);
    },
    async registerKit() {
      const code = generateKitCode();
      server.state.registeredKitCodes.push(code);
      return code;
    },
  };
}

/** Runs one test against the real server and against the in-memory one. */
export function testContract(title: string, runTest: (backend: Backend) => Promise<void>) {
  test(`${title} (real server)`, () => runTest(createRealBackend()));
  test(`${title} (in-memory server)`, () => runTest(createFakeBackend()));
}
