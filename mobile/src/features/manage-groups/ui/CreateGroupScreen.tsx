import { createGroupContract, JOIN_CODE_LIFETIME_DAYS } from "@steadyplate/contracts/groups";
import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { type ReactNode, useRef } from "react";
import type { TextInput } from "react-native";

import type { Group } from "@/entities/group";
import { t } from "@/shared/i18n";
import { useExclusiveMutation } from "@/shared/lib/useExclusiveMutation";
import { useServices } from "@/shared/services";
import { Button, Notice, Screen, ScreenHeader, Text, TextField } from "@/shared/ui";
import { useFormApiDraft } from "@/shared/ui/useFormApiDraft";

import { describeGroupError } from "../model/describeGroupError";
import { displayNameValidators, groupNameValidators } from "../model/fieldValidators";
import { useCreateRequestId } from "../model/useCreateRequestId";
import { useDefaultDisplayName } from "../model/useDefaultDisplayName";
import { useNavigateToGroup } from "../model/useNavigateToGroup";
import { DisplayNameField } from "./DisplayNameField";
import { VisibilitySummary } from "./VisibilitySummary";

export function CreateGroupScreen({ kind }: { kind: Group["kind"] }): ReactNode {
  const { clock, cloudFunctions } = useServices();
  const displayNameRef = useRef<TextInput>(null);
  const request = useExclusiveMutation({
    mutationFn: (values: { name: string; displayName: string; requestId: string }) =>
      cloudFunctions.callFunction(
        createGroupContract,
        createGroupContract.requestSchema.parse({ ...values, kind, timeZone: clock.getTimeZone() }),
      ),
  });
  const getRequestId = useCreateRequestId(kind, request.error);
  const form = useForm({
    defaultValues: { name: "", displayName: useDefaultDisplayName() },
    validationLogic: revalidateLogic(),
    onSubmit: ({ value }) => request.mutate({ ...value, requestId: getRequestId(value.name.trim()) }),
  });
  useFormApiDraft(`createGroup:${kind}`, form);
  useNavigateToGroup(request.data?.groupId, !useStore(form.store, state => state.isDefaultValue));

  return (
    <Screen
      header={<ScreenHeader title={t(`partners.add.${kind}.title`)} />}
      footer={
        <>
          {request.isError && <Notice isError message={describeGroupError(request.error)} />}
          <Button
            label={t(`partners.form.create.${kind}`)}
            isLoading={request.isPending || request.isSuccess}
            onPress={form.handleSubmit}
          />
        </>
      }
    >
      <Text color="secondaryText">{t("partners.form.createIntroduction", { dayCount: JOIN_CODE_LIFETIME_DAYS })}</Text>
      {kind === "group" && (
        <form.Field name="name" validators={groupNameValidators}>
          {({ state, handleChange }) => (
            <TextField
              label={t("partners.form.groupName")}
              placeholder={t("partners.form.groupNamePlaceholder")}
              enterKeyHint="next"
              submitBehavior="submit"
              value={state.value}
              error={state.meta.errors[0]}
              onChangeText={handleChange}
              onSubmitEditing={() => displayNameRef.current?.focus()}
            />
          )}
        </form.Field>
      )}
      <form.Field name="displayName" validators={displayNameValidators}>
        {field => <DisplayNameField ref={displayNameRef} field={field} />}
      </form.Field>
      <VisibilitySummary />
    </Screen>
  );
}
