import type { ReactNode } from "react";

import type { IntakeAverages } from "@/entities/expenditure";
import { DIGEST_NUTRIENT_KEYS } from "@/entities/food";
import { NutrientBars } from "@/features/log-food";
import { t } from "@/shared/i18n";
import { Card, SectionLabel, Text } from "@/shared/ui";

export function NutrientAverages({ averages: { totals, targets } }: { averages: IntakeAverages }): ReactNode {
  const isIncomplete = DIGEST_NUTRIENT_KEYS.some(
    key => totals[key] === undefined || totals.incompleteKeys?.includes(key),
  );
  return (
    <>
      <SectionLabel label={t("insights.averages")} />
      <Card>
        <NutrientBars totals={totals} targets={targets} isFiberAlwaysShown />
        {isIncomplete && (
          <Text variant="caption" color="secondaryText">
            {t("food.incompleteNutrients")}
          </Text>
        )}
      </Card>
    </>
  );
}
