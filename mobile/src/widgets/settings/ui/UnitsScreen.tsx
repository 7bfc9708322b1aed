import type { ReactNode } from "react";
import { View } from "react-native";

import { createProfileStore, toProfileUnits, useProfile, useUnits } from "@/entities/profile";
import { useTargets } from "@/entities/targets";
import { useCurrentWeight } from "@/entities/weight";
import { useAccountStore } from "@/shared/account";
import { t } from "@/shared/i18n";
import {
  ENERGY_UNITS,
  FOOD_UNITS,
  formatEnergy,
  formatFoodWeight,
  formatHeight,
  formatWeight,
  HEIGHT_UNITS,
  type Units,
  WEIGHT_UNITS,
} from "@/shared/lib/units";
import { useCurrentDate } from "@/shared/services";
import { RadioRow, RowGroup, Screen, ScreenHeader, SectionLabel, Text, useRunSave } from "@/shared/ui";

const EXAMPLE_PORTION_GRAMS = 170;

function getSectionLabel(name: keyof Units): string {
  return t(`units.sections.${name}`);
}

function getUnitName(unit: Units[keyof Units]): string {
  return t(`units.names.${unit}`);
}

interface UnitSectionProps<Name extends keyof Units> {
  name: Name;
  options: readonly Units[Name][];
  formatExample: (unit: Units[Name]) => string;
}

function UnitSection<Name extends keyof Units>({ name, options, formatExample }: UnitSectionProps<Name>): ReactNode {
  const profile = useProfile();
  const units = useUnits();
  const saveItems = useAccountStore(createProfileStore, state => state.saveItems);
  const runSave = useRunSave();
  const label = getSectionLabel(name);

  function saveUnit(unit: Units[Name]): void {
    runSave(() => saveItems([{ ...profile, ...toProfileUnits({ ...units, [name]: unit }) }]));
  }

  return (
    <>
      <SectionLabel label={label} />
      <View role="radiogroup" aria-label={label}>
        <RowGroup>
          {options.map(unit => (
            <RadioRow
              key={unit}
              title={getUnitName(unit)}
              value={formatExample(unit)}
              isSelected={unit === units[name]}
              onPress={() => saveUnit(unit)}
            />
          ))}
        </RowGroup>
      </View>
    </>
  );
}

/** Each option shows one of the user's own figures in that unit. */
export function UnitsScreen(): ReactNode {
  const { weightKg } = useCurrentWeight();
  const { heightCm } = useProfile();
  const { kcal } = useTargets(useCurrentDate());
  return (
    <Screen header={<ScreenHeader title={t("units.title")} />}>
      <UnitSection name="weightUnit" options={WEIGHT_UNITS} formatExample={unit => formatWeight(weightKg, unit)} />
      <UnitSection name="heightUnit" options={HEIGHT_UNITS} formatExample={unit => formatHeight(heightCm, unit)} />
      <UnitSection
        name="foodUnit"
        options={FOOD_UNITS}
        formatExample={unit => formatFoodWeight(EXAMPLE_PORTION_GRAMS, unit)}
      />
      <UnitSection name="energyUnit" options={ENERGY_UNITS} formatExample={unit => formatEnergy(kcal, unit)} />
      <Text variant="detail" color="secondaryText">
        {t("units.note")}
      </Text>
    </Screen>
  );
}
