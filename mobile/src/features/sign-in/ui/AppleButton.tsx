import Ionicons from "@expo/vector-icons/Ionicons";
import { type ReactNode, use } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { t } from "@/shared/i18n";
import type { AppleAuthorization } from "@/shared/services/auth";
import { ColorSchemeContext, Notice, radii, spacing, Text, Touchable } from "@/shared/ui";

import { describeSignInError } from "../model/describeSignInError";
import { useAppleAuthorization } from "../model/useAppleAuthorization";

/** Apple's guidelines allow only pure black and white, so the button does not use the theme's colours. */
const BUTTON_COLORS = {
  dark: { backgroundColor: "white", color: "black" },
  light: { backgroundColor: "black", color: "white" },
};

interface AppleButtonProps {
  /** A rejection is shown above the button. */
  signIn: (authorization: AppleAuthorization) => Promise<void>;
  /** Not called once the user has left the screen. */
  onSignedIn?: (authorizationCode: string) => void;
}

export function AppleButton({ signIn, onSignedIn }: AppleButtonProps): ReactNode {
  const { backgroundColor, color } = BUTTON_COLORS[use(ColorSchemeContext)];
  const { error, isPending, mutate } = useAppleAuthorization(signIn);

  function requestAuthorization(): void {
    mutate(undefined, { onSuccess: authorization => authorization && onSignedIn?.(authorization.authorizationCode) });
  }

  return (
    <>
      {error && <Notice isError message={describeSignInError(error)} />}
      <Touchable
        aria-label={t("signIn.withApple")}
        aria-busy={isPending}
        disabled={isPending}
        onPress={requestAuthorization}
        style={[styles.button, { backgroundColor }]}
      >
        {isPending ? (
          <ActivityIndicator color={color} />
        ) : (
          <Ionicons name="logo-apple" size={20} color={color} aria-hidden />
        )}
        <Text weight="semibold" align="center" style={[styles.label, { color }]}>
          {t("signIn.withApple")}
        </Text>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: 52,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
