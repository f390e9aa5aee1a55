import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "expo-router/testing-library";

import { buildFoodScores } from "@dev/testing/foodFixtures";
import { advanceTime } from "@dev/testing/interactions";
import { buildSentKit, KIT_CODE } from "@dev/testing/kitFixtures";
import { buildRecipe } from "@dev/testing/recipeFixtures";
import { renderApp } from "@dev/testing/renderApp";
import { addReport } from "@dev/testing/reportFixtures";
import { getTicksByText } from "@dev/testing/shoppingFixtures";
import { createListBackend, findRow, toggleRow } from "@dev/testing/shoppingScreen";

/** Opens only Settings, which reads none of the data under test, and closes the app. */
async function runAppOnce() {
  const { server, account } = createListBackend("Milk");
  account.profile.allergies = ["milk"];
  account.kits = [buildSentKit(40, { status: "report_ready", reportId: "report-1" })];
  addReport(account, {
    foodScores: buildFoodScores(),
    supplements: [{ type: "prebiotic", name: "Inulin", reason: "Feeds bifidobacteria." }],
  });
  server.state.recipes = [buildRecipe(1, "Dal", ["lentils"])];
  account.favourites = [{ recipeId: 1, addedAt: "2027-01-01T10:00:00Z" }];
  const app = await renderApp({ server, account, url: "/settings/password" });
  await advanceTime(1_000);
  await advanceTime(1_000);
  app.unmount();
  return { server, account };
}

async function damageCache() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes("cache."));
  for (const [key, value] of await AsyncStorage.multiGet(keys)) {
    await AsyncStorage.setItem(key, value!.replace('"data":', '"data":{"damaged":true},"rest":'));
  }
}

test.each([
  ["/report", "Sugar Index"],
  ["/foods", "Lentils"],
  ["/supplements", "Inulin"],
  [`/kits/${KIT_CODE}`, "Report ready"],
  ["/recipes", "Dal"],
  ["/recipe/1", "Lentils"],
  ["/shopping", "Contains milk"],
])("a cold start without a network shows %s", async (url, expectedText) => {
  const { server } = await runAppOnce();
  server.isReachable = false;

  await renderApp({ server, url });

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});

test("a cache of the wrong shape is refetched, and the queued edit still arrives", async () => {
  const { server, account } = await runAppOnce();
  server.isReachable = false;
  const app = await renderApp({ server, url: "/shopping" });
  await toggleRow("Milk");
  app.unmount();
  await damageCache();
  server.isReachable = true;

  await renderApp({ server, url: "/shopping" });

  await screen.findByText("Contains milk");
  expect(await findRow("Milk")).toBeChecked();
  expect(getTicksByText(account.shoppingItems)).toEqual({ Milk: true });
});
