import { type AccountDeletionServices, createAccountDeletionFunctions } from "./features/account-deletion";
import { createAppleSignInFunctions } from "./features/apple-sign-in";
import { createCrashReportFunctions } from "./features/crash-reports";
import { createEmailSignInFunctions, type EmailSignInServices } from "./features/email-sign-in";
import { createGroupFunctions } from "./features/groups";
import { createMealAnalysisFunctions, type MealAnalysisServices } from "./features/meal-analysis";
import { createNudgeFunctions } from "./features/nudges";
import { createSubscriptionFunctions, type SubscriptionServices } from "./features/subscriptions";

export type FunctionServices = AccountDeletionServices &
  EmailSignInServices &
  MealAnalysisServices &
  SubscriptionServices;

/** Returns every deployed function, keyed by its name. */
export function createFunctions(services: FunctionServices): Record<string, unknown> {
  return {
    ...createEmailSignInFunctions(services),
    ...createAppleSignInFunctions(),
    ...createSubscriptionFunctions(services),
    ...createAccountDeletionFunctions(services),
    ...createCrashReportFunctions(services),
    ...createMealAnalysisFunctions(services),
    ...createGroupFunctions(services),
    ...createNudgeFunctions(services),
  };
}
