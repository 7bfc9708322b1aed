import type { FunctionServices } from "./createFunctions";
import { createAppleSignInAdapters } from "./features/apple-sign-in";
import { createEmailSignInAdapters } from "./features/email-sign-in";
import { createConfiguredMealEstimator } from "./features/meal-analysis";
import { createSubscriptionAdapters } from "./features/subscriptions";
import { createCoreServices } from "./shared/createCoreServices";

export function createReleaseServices(): FunctionServices {
  const coreServices = createCoreServices();
  return {
    ...coreServices,
    ...createEmailSignInAdapters(),
    ...createAppleSignInAdapters(),
    ...createSubscriptionAdapters(coreServices.clock),
    mealEstimator: createConfiguredMealEstimator(),
  };
}
