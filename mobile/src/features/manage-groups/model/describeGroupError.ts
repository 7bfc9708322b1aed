import { type GroupErrorReason, MAX_GROUPS_PER_USER, MAX_MEMBER_COUNTS } from "@steadyplate/contracts/groups";

import { t } from "@/shared/i18n";
import { CloudFunctionError, ConnectionError } from "@/shared/services";

export function describeGroupError(error: unknown): string {
  if (error instanceof ConnectionError) return t("partners.needsConnection");
  const details = error instanceof CloudFunctionError ? error.details : {};
  const reason = details.reason as GroupErrorReason | undefined;
  switch (reason) {
    case "codeNotFound":
    case "codeExpired":
    case "alreadyPaired":
    case "dailyLimitReached":
    case "memberNotFound":
    case "notMember":
    case "notOwner":
      return t(`partners.errors.${reason}`);
    case "groupFull":
      return t("partners.errors.groupFull", { memberCount: MAX_MEMBER_COUNTS.group });
    case "tooManyGroups":
      return t("partners.errors.tooManyGroups", { groupCount: MAX_GROUPS_PER_USER });
    case "tooManyAttempts":
      return t("partners.errors.tooManyAttempts", { count: Math.ceil(Number(details.retryAfterSeconds) / 60) });
    default:
      return t("common.unexpectedError");
  }
}
