import type { ReactNode } from "react";

import type { GoalForm } from "@/features/edit-goal";
import { t } from "@/shared/i18n";
import { ENERGY_UNITS, WEIGHT_UNITS } from "@/shared/lib/units";
import { RadioRow, RowGroup, SectionLabel } from "@/shared/ui";

/** The height unit is chosen on the next step, beside its field. */
export function UnitStep({ form }: { form: GoalForm }): ReactNode {
  const { units } = form.values;
  return (
    <>
      <SectionLabel label={t("units.sections.weightUnit")} />
      <RowGroup>
        {WEIGHT_UNITS.map(weightUnit => (
          <RadioRow
            key={weightUnit}
            title={t(`units.names.${weightUnit}`)}
            isSelected={units.weightUnit === weightUnit}
            onPress={() => form.setWeightUnit(weightUnit)}
          />
        ))}
      </RowGroup>
      <SectionLabel label={t("units.sections.energyUnit")} />
      <RowGroup>
        {ENERGY_UNITS.map(energyUnit => (
          <RadioRow
            key={energyUnit}
            title={t(`units.names.${energyUnit}`)}
            isSelected={units.energyUnit === energyUnit}
            onPress={() => form.setValues({ units: { ...units, energyUnit } })}
          />
        ))}
      </RowGroup>
    </>
  );
}
