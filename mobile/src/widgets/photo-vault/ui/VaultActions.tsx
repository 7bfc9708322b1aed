import { router } from "expo-router";
import type { ReactNode } from "react";

import type { Pose } from "@/entities/progress-photo";
import { t } from "@/shared/i18n";
import { createStyleSheetHook, getSurfaceFill, Icon, radii, spacing, Text, Touchable, WrapRow } from "@/shared/ui";

export function VaultActions({ pose }: { pose: Pose }): ReactNode {
  const styles = useStyleSheet();
  const actions = [
    {
      icon: "swap-horizontal",
      label: t("photos.compare.title"),
      href: `/vault/compare?pose=${pose}`,
      isPrimary: false,
    },
    {
      icon: "film-outline",
      label: t("photos.timelapse.title"),
      href: `/vault/timelapse?pose=${pose}`,
      isPrimary: false,
    },
    { icon: "camera", label: t("photos.takePhotos"), href: "/check-in", isPrimary: true },
  ] as const;
  return (
    <WrapRow>
      {actions.map(({ icon, label, href, isPrimary }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={() => router.navigate(href)}
          style={[styles.action, isPrimary && styles.primary]}
        >
          <Icon name={icon} size={22} color={isPrimary ? "onAccent" : "text"} />
          <Text variant="detail" weight="semibold" color={isPrimary ? "onAccent" : "text"}>
            {label}
          </Text>
        </Touchable>
      ))}
    </WrapRow>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  action: {
    flexGrow: 1,
    minWidth: "29%",
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    ...getSurfaceFill(colors),
  },
  primary: { backgroundColor: colors.accent },
}));
