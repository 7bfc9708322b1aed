import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { ListRow, RowGroup, SectionLabel, Text } from "@/shared/ui";

const ROWS = [
  { name: "checkIns", icon: "checkmark-circle-outline" },
  { name: "score", icon: "trophy-outline" },
  { name: "weight", icon: "lock-closed-outline" },
] as const;

export function VisibilitySummary(): ReactNode {
  return (
    <>
      <SectionLabel label={t("partners.visibility.title")} icon="eye-outline" />
      <RowGroup>
        {ROWS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`partners.visibility.${name}.title`)}
            detail={t(`partners.visibility.${name}.detail`)}
          />
        ))}
      </RowGroup>
      <Text variant="detail" color="secondaryText">
        {t("partners.visibility.never")}
      </Text>
    </>
  );
}
