import AsyncStorage from "@react-native-async-storage/async-storage";
import fc from "fast-check";

import { getDuplicateKeys } from "@/features/shopping/domain/shoppingItem";

import { type MergeProcess, type MergeReply, startMergeProcess } from "./mergeProcess";
import { type Action, type RecordedEdit, Simulation, type Step } from "./simulation";

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 40);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_MS = 120_000 + SCHEDULE_COUNT * 1_000;
const DAY_MS = 86_400_000;

const CONTENTS = [
  { text: "Limes", foodId: null },
  { text: "limes", foodId: "lime" },
  { text: "Milk", foodId: null },
  { text: "Aubergine", foodId: "aubergine" },
  { text: "Eggplant", foodId: "aubergine" },
  { text: "EGGPLANT", foodId: null },
  { text: "Rice", foodId: null },
];

const actionArbitrary = fc.oneof<fc.WeightedArbitrary<Action>[]>(
  {
    weight: 3,
    arbitrary: fc
      .tuple(
        fc.constantFrom("add" as const, "add" as const, "rename" as const),
        fc.constantFrom(...CONTENTS),
      )
      .map(([type, content]) => ({ type, ...content })),
  },
  { weight: 3, arbitrary: fc.record({ type: fc.constantFrom("toggle", "toggle", "delete") }) },
  { weight: 4, arbitrary: fc.record({ type: fc.constantFrom("deliver", "respond", "fail") }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constantFrom("restart", "reconnect") }) },
);
const stepArbitrary = fc.record<Step>({
  action: actionArbitrary,
  deviceIndex: fc.nat(2),
  targetIndex: fc.nat(20),
  delayMs: fc.integer({ min: 1, max: 600_000 }),
  isNetworkFast: fc.constantFrom(false, false, true),
});
const scheduleArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: "max" });
const skewsArbitrary = fc.array(fc.constantFrom(0, 2_000, -300_000, DAY_MS, -DAY_MS), {
  minLength: 3,
  maxLength: 3,
});

function listRowEdits(row: MergeReply["rows"][number], edits: RecordedEdit[]): RecordedEdit[] {
  return edits.filter(({ change }) => [row.id, ...row.aliasIds].includes(change.id));
}

/**
 * The edits that should have replaced `winner`: a later one from the same device,
 * or one from another device that is later by more than the transit time, which no server can know.
 */
function findLostEdits(winner: RecordedEdit, rowEdits: RecordedEdit[]): RecordedEdit[] {
  const latestApparentTime = Math.max(
    ...rowEdits
      .filter(({ deviceIndex }) => deviceIndex === winner.deviceIndex)
      .map(({ trueTime, transitMs }) => trueTime + transitMs!),
  );
  return rowEdits.filter(
    ({ deviceIndex, trueTime }) =>
      trueTime > (deviceIndex === winner.deviceIndex ? winner.trueTime : latestApparentTime),
  );
}

function expectConvergence({ devices, edits }: Simulation, { result, rows }: MergeReply) {
  for (const device of devices) {
    expect(device.countPendingChanges()).toBe(0);
    expect(device.readItems()).toEqual(result.items);
  }
  const duplicateKeys = result.items.flatMap(getDuplicateKeys);
  expect(duplicateKeys).toEqual([...new Set(duplicateKeys)]);
  expect(edits.filter(({ transitMs }) => transitMs === undefined)).toEqual([]);
  expect(rows.flatMap(({ id, aliasIds }) => [id, ...aliasIds]).sort()).toEqual(
    [...new Set(edits.map(({ change }) => change.id))].sort(),
  );
  for (const row of rows.filter(({ deleted }) => !deleted)) {
    const winner = edits[Number(row.category)]!;
    const { text, checked, deleted } = winner.change;
    expect(row).toMatchObject({ text, checked, deleted });
    expect(findLostEdits(winner, listRowEdits(row, edits))).toEqual([]);
  }
  // A tombstone has no category to identify its edit, so any deletion of the row may be the winner.
  for (const row of rows.filter(({ deleted }) => deleted)) {
    const rowEdits = listRowEdits(row, edits);
    const deletions = rowEdits.filter(({ change }) => change.deleted);
    expect(deletions.map((deletion) => findLostEdits(deletion, rowEdits))).toContainEqual([]);
  }
}

let server: MergeProcess;

beforeAll(() => {
  server = startMergeProcess();
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
});
afterAll(() => server.stop());

test(
  "three devices converge with no duplicate and no lost latest edit",
  async () => {
    let listId = 0;
    const property = fc.asyncProperty(skewsArbitrary, scheduleArbitrary, async (skews, steps) => {
      await AsyncStorage.clear();
      jest.clearAllTimers();
      jest.clearAllMocks();
      const simulation = new Simulation(server, listId++, skews);
      try {
        await simulation.runSchedule(steps);
        expectConvergence(simulation, await simulation.readServer());
      } finally {
        simulation.devices.forEach((device) => device.stop());
      }
    });

    await fc.assert(property, { seed: SEED, numRuns: SCHEDULE_COUNT });
  },
  TIMEOUT_MS,
);
