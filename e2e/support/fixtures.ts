import { AxeBuilder } from "@axe-core/playwright";
import { test as baseTest, expect } from "@playwright/test";

import { createSessionStorage } from "@/features/auth/infrastructure/sessionStorage";
import type { KeyValueStorage } from "@/shared/storage/keyValueStorage";

import { type Account, createAccount, type SampleState } from "./accounts";

// Chromium itself logs each failed request, and tests fail requests on purpose.
const BROWSER_NETWORK_LOG = /Failed to load resource|WebSocket connection to/;

interface Fixtures {
  /** Opens `url`, signed in to a new sample account in `state` or to the given account. */
  openApp(account: SampleState | Account, url?: string): Promise<Account>;
  /** Saves screenshots/<variant>/<name>.png and fails on a serious accessibility violation. */
  captureScreen(name: string): Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  async page({ page }, use) {
    const problems: string[] = [];
    page.on("pageerror", (error) => problems.push(error.message));
    page.on("console", (message) => {
      const isProblem = ["error", "warning"].includes(message.type());
      if (isProblem && !BROWSER_NETWORK_LOG.test(message.text())) problems.push(message.text());
    });
    const devTools = await page.context().newCDPSession(page);
    await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: { top: 47, bottom: 34 } });
    await use(page);
    expect(problems, "console errors and warnings").toEqual([]);
  },

  async openApp({ page }, use) {
    await use(async (stateOrAccount, url = "/") => {
      const account =
        typeof stateOrAccount === "string" ? await createAccount(stateOrAccount) : stateOrAccount;
      // Any document of the app's origin gives access to the preview's storage.
      await page.goto("/status");
      const storage: KeyValueStorage = {
        getItem: (key) => page.evaluate((key) => localStorage.getItem(key), key),
        setItem: (...entry) => page.evaluate((entry) => localStorage.setItem(...entry), entry),
        removeItem: (key) => page.evaluate((key) => localStorage.removeItem(key), key),
      };
      const session = { userId: account.user.id, token: account.token, issuedAtMs: Date.now() };
      await createSessionStorage(storage, storage).write(session);
      await page.goto(url);
      return account;
    });
  },

  async captureScreen({ page }, use, testInfo) {
    await use(async (name) => {
      await page.waitForFunction(() => [...document.images].every((image) => image.complete));
      // Rings and bars animate in JavaScript, which Playwright cannot fast-forward.
      await page.waitForTimeout(700);
      const variant = testInfo.project.name.replace("screenshots-", "");
      await page.screenshot({ path: `screenshots/${variant}/${name}.png`, animations: "disabled" });
      const { violations } = await new AxeBuilder({ page }).analyze();
      const seriousViolations = violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .flatMap(({ id, nodes }) =>
          nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
        );
      expect.soft(seriousViolations, `accessibility violations in ${name}`).toEqual([]);
    });
  },
});

export { expect };
