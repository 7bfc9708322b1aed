import type { ComponentProps, ReactNode } from "react";

import { t } from "@/shared/i18n";
import { TextField } from "@/shared/ui";

/** The name of a food, a recipe or a saved meal. */
export function NameField(props: Partial<ComponentProps<typeof TextField>>): ReactNode {
  return <TextField label={t("foodEditor.name")} autoCapitalize="sentences" returnKeyType="done" {...props} />;
}
