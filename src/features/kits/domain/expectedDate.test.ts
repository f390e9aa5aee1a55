import { buildKit } from "@dev/testing/kitFixtures";

import { getExpectedDate, isOverdue } from "./expectedDate";

const sentKit = buildKit({ status: "sent", sentOn: "2027-03-10" });

test("results are expected 28 days after sending", () => {
  expect(getExpectedDate(sentKit)).toBe("2027-04-07");
});

test("the received date does not move the expected date of a kit that was marked as sent", () => {
  const kit = { ...sentKit, status: "received" as const, receivedOn: "2027-03-15" };

  expect(getExpectedDate(kit)).toBe("2027-04-07");
});

test("a kit that was never marked as sent counts from the received date", () => {
  const kit = buildKit({ status: "received", receivedOn: "2027-03-15" });

  expect(getExpectedDate(kit)).toBe("2027-04-12");
});

test("an unsent kit has no expected date", () => {
  expect(getExpectedDate(buildKit())).toBeNull();
});

test("day 28 is not overdue", () => {
  expect(isOverdue(sentKit, "2027-04-07")).toBe(false);
});

test("day 29 is overdue", () => {
  expect(isOverdue(sentKit, "2027-04-08")).toBe(true);
});

test.each(["failed", "report_ready"] as const)("a %s kit is never overdue", (status) => {
  expect(isOverdue({ ...sentKit, status }, "2028-01-01")).toBe(false);
});
