import type { ReactNode } from "react";

import type { TargetInputs } from "@/entities/targets";
import { t } from "@/shared/i18n";
import type { Units } from "@/shared/lib/units";
import { ListRow, RowGroup, SectionLabel, Text } from "@/shared/ui";

import { listCalorieLines, listConversionLines, listMacroLines } from "../model/listBreakdownLines";

export function TargetsBreakdown({ inputs, units }: { inputs: TargetInputs; units: Units }): ReactNode {
  const lineGroups = [
    listConversionLines(inputs, units),
    listCalorieLines(inputs, units),
    listMacroLines(inputs, units),
  ];
  return (
    <>
      <SectionLabel icon="calculator-outline" label={t("goal.targets.breakdown.title")} />
      {lineGroups
        .filter(lines => lines.length > 0)
        .map((lines, groupIndex) => (
          <RowGroup key={groupIndex}>
            {lines.map(({ value, ...texts }) => (
              <ListRow key={texts.title} {...texts} trailing={<Text weight="semibold">{value}</Text>} />
            ))}
          </RowGroup>
        ))}
    </>
  );
}
