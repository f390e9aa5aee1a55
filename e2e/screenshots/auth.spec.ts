import { createAccount } from "../support/accounts";
import { expect, test } from "../support/fixtures";
import { generateEmail, requestCode } from "../support/signIn";

test("welcome, email and password", async ({ page, captureScreen }) => {
  await page.goto("/");
  await page.getByRole("button", { name: "Continue with email" }).click();
  await captureScreen("auth-welcome-unticked");
  await page.getByRole("checkbox", { name: "I understand" }).click();
  await captureScreen("auth-welcome");

  await page.getByRole("button", { name: "Sign in with a password" }).click();
  await page.getByLabel("Email address").fill(generateEmail());
  await page.getByLabel("Password", { exact: true }).fill("not my password");
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await expect(page.getByText(/don’t match/)).toBeVisible();
  await captureScreen("auth-password-wrong");

  await page.getByRole("button", { name: /Email me a code/ }).click();
  await captureScreen("auth-email");
  await page.route("**/v1/auth/code", (route) => route.abort());
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen("auth-email-unreachable");
});

test("code", async ({ page, captureScreen }) => {
  await page.goto("/");
  await requestCode(page, generateEmail());
  const codeInput = page.getByLabel("Six-digit code");
  await codeInput.pressSequentially("012");
  await captureScreen("auth-code");

  await codeInput.pressSequentially("345");
  await expect(page.getByText(/wrong or has expired/)).toBeVisible();
  await captureScreen("auth-code-wrong");

  await expect(async () => {
    await page.getByRole("button", { name: "Sign in", exact: true }).click();
    await expect(page.getByText(/Too many tries/)).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await captureScreen("auth-code-rate-limited");
});

test("expired sign-in", async ({ page, openApp, captureScreen }) => {
  const account = await createAccount("new");
  await account.api.DELETE("/v1/auth/session");
  await openApp(account, "/settings");
  await expect(page.getByText(/Your sign-in expired/)).toBeVisible();
  await captureScreen("auth-welcome-expired");
});
