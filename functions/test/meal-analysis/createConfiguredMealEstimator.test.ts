import { createSampleMealEstimator } from "../../dev/meal-analysis/createSampleMealEstimator";
import { createConfiguredMealEstimator } from "../../src/features/meal-analysis";
import { JPEG_BASE64, MODEL_ITEM, replyWithItems, startModelServer } from "./modelServer";

const PHOTO = { imageBase64: JPEG_BASE64 };

function setEnvironment(variables) {
  jest.replaceProperty(process, "env", variables);
}

beforeEach(() => setEnvironment({}));
afterEach(() => jest.restoreAllMocks());

describe.each([
  ["release", undefined],
  ["dev", createSampleMealEstimator],
])("the %s estimator", (_, createFallbackEstimator) => {
  test("estimates a description from the catalog without a model", async () => {
    const estimator = createConfiguredMealEstimator(createFallbackEstimator);
    const { items } = await estimator.estimateMeal({ description: "100 g banana" });
    expect(items).toMatchObject([{ catalogFoodId: "09040", kcal: 89 }]);
  });

  test("estimates a photo from its note without a model, and says so", async () => {
    const estimator = createConfiguredMealEstimator(createFallbackEstimator);
    const { items } = await estimator.estimateMeal({ ...PHOTO, note: "100 g banana" });
    expect(items).toMatchObject([{ kcal: 89, assumptions: expect.stringContaining("from your note") }]);
  });

  test("uses the model when its address is set", async () => {
    const { settings } = await startModelServer(replyWithItems(MODEL_ITEM));
    setEnvironment({ MEAL_MODEL_URL: settings.baseUrl, MEAL_MODEL_NAME: "test-model" });
    const { items } = await createConfiguredMealEstimator(createFallbackEstimator).estimateMeal(PHOTO);
    expect(items).toMatchObject([{ name: MODEL_ITEM.name }]);
  });
});

test.each([undefined, "Had seconds"])("without a model, the release refuses a photo with note %j", async note => {
  await expect(createConfiguredMealEstimator().estimateMeal({ ...PHOTO, note })).rejects.toMatchObject({
    reason: "photoNotSupported",
  });
});

test("the dev entry answers a photo with a plate labelled as a sample", async () => {
  const { items } = await createConfiguredMealEstimator(createSampleMealEstimator).estimateMeal(PHOTO);
  const assumptions = expect.stringContaining("Sample");
  expect(items).toMatchObject([
    { name: "White rice", grams: 150, kcal: 195, assumptions, roughGuess: false },
    { name: "Chicken breast", assumptions, roughGuess: false },
    { name: "Broccoli", assumptions, roughGuess: true },
  ]);
});

test.each([
  ["MEAL_MODEL_URL", "models.example.com"],
  ["MEAL_MODEL_NAME", ""],
  ["MEAL_MODEL_TIMEOUT_SECONDS", "90"],
  ["MEAL_MODEL_EXTRA_BODY", "{"],
])("an invalid %s fails at start with its name", (name, value) => {
  setEnvironment({ MEAL_MODEL_URL: "https://models.example.com/v1", MEAL_MODEL_NAME: "test-model", [name]: value });
  expect(() => createConfiguredMealEstimator()).toThrow(name);
});
