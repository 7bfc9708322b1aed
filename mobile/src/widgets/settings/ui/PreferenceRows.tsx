import { router } from "expo-router";
import type { ReactNode } from "react";

import { APPEARANCES, useAppearance } from "@/entities/preferences";
import { useUnits } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { ListRow } from "@/shared/ui";

import { ChoiceRow } from "./ChoiceRow";

const APPEARANCE_OPTIONS = APPEARANCES.map(value => ({ value, title: t(`settings.appearance.${value}`) }));

export function UnitRow(): ReactNode {
  const { weightUnit, heightUnit, foodUnit, energyUnit } = useUnits();
  return (
    <ListRow
      icon="scale-outline"
      title={t("units.title")}
      value={[weightUnit, heightUnit, foodUnit, energyUnit].join(", ")}
      onPress={() => router.navigate("/units")}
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
