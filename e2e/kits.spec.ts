import { createAccount } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { getNewestKitCode, pressButton } from "./support/kits";

test("a new account is invited to link a kit and has no results yet", async ({ page, openApp }) => {
  await openApp("new");
  await expect(page.getByRole("button", { name: "Link your kit" })).toBeVisible();

  await page.getByRole("tab", { name: "Report" }).click();

  await expect(page.getByText("Your results will appear here")).toBeVisible();
});

test("a wrong check digit gives an inline error and no request", async ({ page, openApp }) => {
  const postedUrls: string[] = [];
  page.on("request", (request) => request.method() === "POST" && postedUrls.push(request.url()));
  await openApp("new", "/kits/link");

  await page.getByRole("textbox", { name: "Kit code" }).fill("7KQ2M9XA4B");

  await expect(page.getByText("That code has a typo. Check the box.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Link kit" })).toBeDisabled();
  expect(postedUrls.filter((url) => url.includes("/v1/kits"))).toEqual([]);
});

test("Mark as sent is disabled, with a hint, before the questionnaire", async ({
  page,
  openApp,
}) => {
  await openApp("half-done");

  await page.getByRole("button", { name: /Answer the questionnaire/ }).click();

  await expect(page.getByRole("button", { name: "Mark as sent" })).toBeDisabled();
  await expect(page.getByText("Submit the questionnaire first.")).toBeVisible();
});

test("a half-filled questionnaire is restored after a restart", async ({ page, openApp }) => {
  const account = await createAccount("half-done");
  await openApp(account, `/kits/${await getNewestKitCode(account)}/questionnaire`);
  await page.getByRole("combobox", { name: "Diet" }).selectOption("vegan");
  await pressButton(page, "Continue");
  await page.getByRole("checkbox", { name: "Heartburn" }).click();

  await page.reload();

  await expect(page.getByRole("checkbox", { name: "Heartburn" })).toBeChecked();
  await pressButton(page, "Previous step");
  await expect(page.getByRole("combobox", { name: "Diet" })).toHaveValue("vegan");
});

test("a kit sent 29 days ago is taking longer than usual", async ({ page, openApp }) => {
  await openApp("overdue");

  const card = page.getByRole("button", { name: /Taking longer than usual/ });

  await expect(card).toContainText("Sent 29 days ago");
});
