import { buildKit } from "@dev/testing/kitFixtures";

import { getWaitingMessage } from "./waitingMessage";

const sentKit = buildKit({ status: "sent", sentOn: "2020-03-01" });

test("a sent kit gives the expected date", () => {
  expect(getWaitingMessage([sentKit], "2020-03-29")).toBe(
    "Your sample is on its way. We expect your report around 29 March 2020.",
  );
});

test("a received kit says that the lab has the sample", () => {
  expect(getWaitingMessage([{ ...sentKit, status: "received" }], "2020-03-05")).toMatch(
    /^The lab has your sample/,
  );
});

test("an overdue kit says that it is taking longer", () => {
  expect(getWaitingMessage([sentKit], "2020-03-30")).toMatch(/taking longer than usual/);
});

test("of several kits the one that is due first counts", () => {
  const laterKit = { ...sentKit, sentOn: "2020-03-10" };

  expect(getWaitingMessage([laterKit, buildKit(), sentKit], "2020-03-11")).toMatch(/29 March/);
});

test("a failed kit promises no report", () => {
  expect(getWaitingMessage([{ ...sentKit, status: "failed" }], "2020-03-05")).toMatch(
    /couldn’t analyse/,
  );
});
