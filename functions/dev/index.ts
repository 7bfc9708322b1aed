import { createFunctions } from "../src/createFunctions";
import { createConfiguredMealEstimator } from "../src/features/meal-analysis";
import { createCoreServices } from "../src/shared/createCoreServices";
import { createDevAccountAdapters } from "./accounts/createDevAccountAdapters";
import { createTestAccountFunctions } from "./accounts/createTestAccountFunctions";
import { createSampleMealEstimator } from "./meal-analysis/createSampleMealEstimator";
import { createTestPartnerFunctions } from "./partners";

const coreServices = createCoreServices();

module.exports = {
  ...createFunctions({
    ...coreServices,
    ...createDevAccountAdapters(),
    mealEstimator: createConfiguredMealEstimator(createSampleMealEstimator),
  }),
  ...createTestAccountFunctions(coreServices),
  ...createTestPartnerFunctions(coreServices),
};
