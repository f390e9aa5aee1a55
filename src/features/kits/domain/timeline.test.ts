import { buildKit, buildSentKit, getPastDate } from "@dev/testing/kitFixtures";

import type { Kit } from "./kit";
import { buildTimeline } from "./timeline";

function listStates(kit: Kit): string {
  return buildTimeline(kit, getPastDate(0))
    .map(({ state }) => state)
    .join(" ");
}

test.each([
  ["questionnaire_done", "done done current upcoming upcoming upcoming"],
  ["sent", "done done done upcoming upcoming upcoming"],
  ["received", "done done done done upcoming upcoming"],
  ["analysing", "done done done done current upcoming"],
  ["report_ready", "done done done done done done"],
] as const)("the stages of a %s kit are: %s", (status, expectedStates) => {
  expect(listStates(buildKit({ status, questionnaireSubmitted: true }))).toBe(expectedStates);
});

test("the questionnaire stays open after the lab has received the kit", () => {
  const kit = buildKit({ status: "received", receivedOn: getPastDate(0) });

  expect(listStates(kit)).toBe("done current done done upcoming upcoming");
});

test("a kit that failed without arriving is not shown as received", () => {
  expect(listStates(buildSentKit(20, { status: "failed" }))).toBe("done done done failed");
});
