import fc from "fast-check";

import { createFoodEntryStore } from "@/entities/food";

import { EDITS, EVENTS, readRegisters, runSimulation } from "./simulatedPhones";

const OPTIONS = {
  seed: Number(process.env.SYNC_SIMULATION_SEED ?? 20_270_108),
  numRuns: Number(process.env.SYNC_SIMULATION_RUN_COUNT ?? 60),
};

function createStepsArbitrary(eventNames) {
  const stepArbitrary = fc.record({
    phoneIndex: fc.nat(2),
    actionName: fc.oneof(fc.constantFrom(...Object.keys(EDITS)), fc.constantFrom(...eventNames)),
    itemIndex: fc.nat(2),
    amount: fc.nat(20),
    microtaskCount: fc.nat(80),
  });
  return fc.array(stepArbitrary, { maxLength: 100, size: "max" });
}

function expectConvergence({ phones, unexpectedErrors }) {
  expect(unexpectedErrors).toEqual([]);
  for (const phone of phones) expect([phone.listItems(), phone.getPendingCount()]).toEqual([phones[0].listItems(), 0]);
  const entryIds = phones[0].listItems(createFoodEntryStore).map(({ id }) => id);
  expect(entryIds).toEqual([...new Set(entryIds)]);
}

/** An edit that is later than the deletion of a food entry brings back its other fields as that phone had them. */
function omitDeletedEntries(edits) {
  const deletions = edits.filter(({ itemId, register, value }) => itemId !== register && value === undefined);
  return edits.filter(edit => !deletions.some(({ itemId }) => itemId === edit.itemId));
}

test("three phones with wrong clocks, lost replies, kills and full disks end on the last change of each field", async () => {
  const eventNames = Object.keys(EVENTS).filter(name => name !== "changeClock");
  const property = fc.asyncProperty(createStepsArbitrary(eventNames), async steps => {
    const result = await runSimulation(steps);

    expectConvergence(result);
    const values = readRegisters(result.phones[0]);
    const lastEditsByItem = new Map(result.edits.map(edit => [edit.itemId, edit]));
    const lastEditsByRegister = new Map(omitDeletedEntries(result.edits).map(edit => [edit.register, edit]));
    const lastEdits = [...lastEditsByItem.values(), ...lastEditsByRegister.values()];
    expect(lastEdits.filter(({ register, value }) => values[register] !== value)).toEqual([]);
  });
  await fc.assert(property, OPTIONS);
});

test("when their clocks also change, they never end on a value that a user had seen and replaced", async () => {
  const property = fc.asyncProperty(createStepsArbitrary(Object.keys(EVENTS)), async steps => {
    const result = await runSimulation(steps);

    expectConvergence(result);
    const values = readRegisters(result.phones[0]);
    // Only numbers are unique to one edit.
    const edits = omitDeletedEntries(result.edits).filter(({ replacedValue }) => typeof replacedValue === "number");
    expect(edits.filter(({ register, replacedValue }) => values[register] === replacedValue)).toEqual([]);
  });
  await fc.assert(property, OPTIONS);
});
