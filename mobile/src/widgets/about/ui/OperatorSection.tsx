import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import { ListRow, RowGroup, SectionLabel, showToast } from "@/shared/ui";

export function OperatorSection(): ReactNode {
  const { externalLinks, operator } = useServices();

  async function composeEmail(): Promise<void> {
    try {
      await externalLinks.openUrl(`mailto:${operator.contactEmail}`);
    } catch {
      showToast({ message: t("legal.operator.noMailApp", { address: operator.contactEmail }), isError: true });
    }
  }

  return (
    <>
      <SectionLabel label={t("legal.operator.title")} />
      <RowGroup>
        <ListRow icon="mail-outline" title={operator.name} detail={operator.contactEmail} onPress={composeEmail} />
      </RowGroup>
    </>
  );
}
