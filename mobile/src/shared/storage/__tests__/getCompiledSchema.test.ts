import * as z from "zod";

import { SYNCED_STORES } from "@/app/syncedStores";

import { createTestAccount } from "../../../../test/createTestAccount";
import { getCompiledSchema } from "../getCompiledSchema";

const schema = z.object({ id: z.string(), note: z.string().optional(), count: z.number() });

test("a schema is compiled once", () => {
  expect(getCompiledSchema(schema)).toBe(getCompiledSchema(schema));
});

test("the result has only the schema's fields, in the order on which recoverListEnvelope relies", () => {
  const item = getCompiledSchema(schema).parse({ count: 1, unknownField: true, note: "text", id: "a" });
  expect(Object.keys(item)).toEqual(["id", "note", "count"]);
});

// z.compile returns a schema with an unsupported construct unchanged.
test.each(SYNCED_STORES)("the item schema of %p can be compiled", createStore => {
  const { itemSchema } = createTestAccount().stores.getStore(createStore).getState().definition;
  expect(getCompiledSchema(itemSchema)).not.toBe(itemSchema);
});
