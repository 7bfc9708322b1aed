import { joinCodeSchema, nameSchema } from "@steadyplate/contracts/groups";
import type { ZodType } from "zod";

import { getGroupTitle, listGroups } from "@/entities/group";
import type { AccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";

interface FieldValidators {
  onDynamic: (field: { value: string }) => string | undefined;
}

function createFieldValidators(schema: ZodType, message: string): FieldValidators {
  return { onDynamic: ({ value }) => (schema.safeParse(value).success ? undefined : message) };
}

export const displayNameValidators = createFieldValidators(nameSchema, t("partners.form.displayNameError"));
export const groupNameValidators = createFieldValidators(nameSchema, t("partners.form.groupNameError"));

/** The server accepts a member's own code without a change, so that a retry succeeds. This explains it instead. */
export function getJoinCodeError(stores: AccountStores, text: string): string | undefined {
  const { data: code } = joinCodeSchema.safeParse(text);
  if (code === undefined) return t("partners.form.codeError");
  const group = listGroups(stores).find(candidate => candidate.code === code);
  if (group === undefined) return undefined;
  return group.memberIds.length === 1
    ? t("partners.form.ownCode")
    : t("partners.form.alreadyMember", { groupTitle: getGroupTitle(group, stores.userId) });
}
