import { displayNameSchema, groupNameSchema, joinCodeSchema } from "@steadyplate/contracts/groups";
import type { ZodType } from "zod";

import { t } from "@/shared/i18n";

interface FieldValidators {
  onDynamic: (field: { value: string }) => string | undefined;
}

function createFieldValidators(schema: ZodType, message: string): FieldValidators {
  return { onDynamic: ({ value }) => (schema.safeParse(value).success ? undefined : message) };
}

export const displayNameValidators = createFieldValidators(displayNameSchema, t("partners.form.displayNameError"));
export const groupNameValidators = createFieldValidators(groupNameSchema, t("partners.form.groupNameError"));
export const joinCodeValidators = createFieldValidators(joinCodeSchema, t("partners.form.codeError"));
