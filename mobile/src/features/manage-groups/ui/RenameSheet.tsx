import { nameSchema } from "@steadyplate/contracts/groups";
import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { Button, Sheet } from "@/shared/ui";
import { useFormApiDraft } from "@/shared/ui/useFormApiDraft";

import { displayNameValidators } from "../model/fieldValidators";
import { DisplayNameField } from "./DisplayNameField";

interface RenameSheetProps {
  displayName: string;
  /** Returns whether the name was saved. */
  onSave: (displayName: string) => boolean;
  onClose: () => void;
}

export function RenameSheet({ displayName, onSave, onClose }: RenameSheetProps): ReactNode {
  const form = useForm({
    defaultValues: { displayName },
    validationLogic: revalidateLogic(),
    onSubmit: ({ value }) => {
      if (onSave(nameSchema.parse(value.displayName))) onClose();
    },
  });
  useFormApiDraft("displayName", form);
  const isDefaultValue = useStore(form.store, state => state.isDefaultValue);
  return (
    <Sheet
      title={t("partners.members.rename")}
      subtitle={t("partners.members.renameDetail")}
      hasUnsavedChanges={!isDefaultValue}
      onClose={onClose}
    >
      <form.Field name="displayName" validators={displayNameValidators}>
        {field => <DisplayNameField autoFocus field={field} />}
      </form.Field>
      <Button label={t("common.save")} onPress={form.handleSubmit} />
    </Sheet>
  );
}
