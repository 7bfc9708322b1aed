import { joinCodeSchema, joinGroupContract } from "@steadyplate/contracts/groups";
import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { type ReactNode, useRef } from "react";
import { StyleSheet, type TextInput } from "react-native";

import { useGroups } from "@/entities/group";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { useExclusiveMutation } from "@/shared/lib/useExclusiveMutation";
import { useServices } from "@/shared/services";
import { Button, Screen, ScreenHeader, TextField } from "@/shared/ui";
import { useFormApiDraft } from "@/shared/ui/useFormApiDraft";

import { describeGroupError } from "../model/describeGroupError";
import { displayNameValidators, getJoinCodeError } from "../model/fieldValidators";
import { useDefaultDisplayName } from "../model/useDefaultDisplayName";
import { useNavigateToGroup } from "../model/useNavigateToGroup";
import { DisplayNameField } from "./DisplayNameField";
import { VisibilitySummary } from "./VisibilitySummary";

export function JoinGroupScreen(): ReactNode {
  const { clock, cloudFunctions } = useServices();
  const stores = useAccountStores();
  const displayNameRef = useRef<TextInput>(null);
  const request = useExclusiveMutation({
    mutationFn: (values: { code: string; displayName: string }) =>
      cloudFunctions.callFunction(joinGroupContract, { ...values, timeZone: clock.getTimeZone() }),
  });
  const form = useForm({
    defaultValues: { code: "", displayName: useDefaultDisplayName() },
    validationLogic: revalidateLogic(),
    onSubmit: ({ value }) => request.mutate(value),
  });
  useFormApiDraft("joinGroup", form);
  // After a lost reply, only the listener reports that the request succeeded.
  const submittedCode = joinCodeSchema.safeParse(request.variables?.code).data;
  const joinedGroup = useGroups()?.find(group => group.code === submittedCode);
  useNavigateToGroup(request.data?.groupId ?? joinedGroup?.id, !useStore(form.store, state => state.isDefaultValue));

  function getRequestError(code: string): string | null {
    return request.isError && request.variables.code === code ? describeGroupError(request.error) : null;
  }

  return (
    <Screen
      header={<ScreenHeader title={t("partners.add.join.title")} />}
      footer={
        <Button
          label={t("partners.form.join")}
          isLoading={request.isPending || request.isSuccess}
          onPress={form.handleSubmit}
        />
      }
    >
      <form.Field name="code" validators={{ onDynamic: ({ value }) => getJoinCodeError(stores, value) }}>
        {({ state, handleChange }) => (
          <TextField
            label={t("partners.form.code")}
            placeholder={t("partners.form.codePlaceholder")}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            maxFontSizeMultiplier={1.4}
            enterKeyHint="next"
            submitBehavior="submit"
            value={state.value}
            error={state.meta.errors[0] ?? getRequestError(state.value)}
            onChangeText={handleChange}
            onSubmitEditing={() => displayNameRef.current?.focus()}
            style={styles.code}
          />
        )}
      </form.Field>
      <form.Field name="displayName" validators={displayNameValidators}>
        {field => <DisplayNameField ref={displayNameRef} field={field} />}
      </form.Field>
      <VisibilitySummary />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 64, fontSize: 30, fontWeight: "600", letterSpacing: 8, textAlign: "center" },
});
