import { createDeferredLoader } from "../createDeferredLoader";

test("the value is not created in the task of the first call", async () => {
  const createValue = jest.fn();

  void createDeferredLoader(createValue)();
  await new Promise(resolve => process.nextTick(resolve));

  expect(createValue).not.toHaveBeenCalled();
});

test("concurrent calls share one value", async () => {
  const loadValue = createDeferredLoader(() => ({}));

  const [firstValue, secondValue] = await Promise.all([loadValue(), loadValue()]);

  expect(firstValue).toBe(secondValue);
});

test("an error of createValue rejects the call", async () => {
  const loadValue = createDeferredLoader(() => {
    throw new Error("Invalid options");
  });

  await expect(loadValue()).rejects.toThrow("Invalid options");
});
