import type { AnyFieldApi } from "@tanstack/react-form";
import type { ReactNode, Ref } from "react";
import type { TextInput } from "react-native";

import { t } from "@/shared/i18n";
import { TextField } from "@/shared/ui";

interface DisplayNameFieldProps {
  field: AnyFieldApi;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

export function DisplayNameField({ field, autoFocus, ref }: DisplayNameFieldProps): ReactNode {
  return (
    <TextField
      ref={ref}
      label={t("partners.form.displayName")}
      placeholder={t("partners.form.displayNamePlaceholder")}
      autoFocus={autoFocus}
      autoCapitalize="words"
      autoComplete="given-name"
      enterKeyHint="done"
      value={field.state.value}
      error={field.state.meta.errors[0]}
      onChangeText={field.handleChange}
    />
  );
}
