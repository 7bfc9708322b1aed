import type { ReactNode } from "react";

import { APPEARANCES, useAppearance } from "@/entities/preferences";
import { createProfileStore, useProfile } from "@/entities/profile";
import { useAccountStore } from "@/shared/account";
import { t } from "@/shared/i18n";
import { WEIGHT_UNITS } from "@/shared/lib/weightUnits";

import { ChoiceRow } from "./ChoiceRow";

const UNIT_OPTIONS = WEIGHT_UNITS.map(value => ({
  value,
  title: t(`onboarding.units.${value}.title`),
  detail: t(`onboarding.units.${value}.detail`),
}));
const APPEARANCE_OPTIONS = APPEARANCES.map(value => ({ value, title: t(`settings.appearance.${value}`) }));

export function UnitRow(): ReactNode {
  const profile = useProfile();
  const saveItems = useAccountStore(createProfileStore, state => state.saveItems);
  return (
    <ChoiceRow
      icon="scale-outline"
      title={t("settings.units")}
      options={UNIT_OPTIONS}
      value={profile.unit}
      onChange={unit => saveItems([{ ...profile, unit }])}
    />
  );
}

export function AppearanceRow(): ReactNode {
  const [appearance, setAppearance] = useAppearance();
  return (
    <ChoiceRow
      icon="contrast-outline"
      title={t("settings.appearance.title")}
      options={APPEARANCE_OPTIONS}
      value={appearance}
      onChange={setAppearance}
    />
  );
}
