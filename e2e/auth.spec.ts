import { SAMPLE_PASSWORD } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { signInWithCode } from "./support/signIn";

test("a new user signs in with the e-mailed code and stays signed in", async ({ page }) => {
  await page.goto("/");
  await signInWithCode(page);

  await page.reload();

  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("a password set in Settings signs in", async ({ page, openApp }) => {
  const password = `${SAMPLE_PASSWORD} changed`;
  const { user } = await openApp("new", "/settings");
  await page.getByRole("button", { name: "Change password" }).click();
  await page.getByLabel("New password").fill(password);
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("button", { name: "Yes, sign out" }).click();

  await page.getByRole("checkbox", { name: "I understand" }).click();
  await page.getByRole("button", { name: "Sign in with a password" }).click();
  await page.getByLabel("Email address").fill(user.email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();

  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("an offline sign-out revokes the token on reconnection", async ({ page, openApp }) => {
  const { user, api } = await openApp("one-report", "/settings");
  await expect(page.getByText(user.email)).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("button", { name: "Yes, sign out" }).click();
  await expect(page.getByRole("button", { name: "Continue with email" })).toBeVisible();

  await page.context().setOffline(false);

  await expect(() => expect(api.GET("/v1/me")).rejects.toMatchObject({ status: 401 })).toPass({
    timeout: 20_000,
  });
});
