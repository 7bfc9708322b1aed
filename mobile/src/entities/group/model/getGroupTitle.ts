import { t } from "@/shared/i18n";

import { type Group, listPartners } from "./groupStore";

export function getGroupTitle(group: Group, userId: string): string {
  if (group.name !== null) return group.name;
  const [partner] = listPartners(group, userId);
  return partner ? t("partners.group.pairTitle", { name: partner.displayName }) : t("partners.group.unnamedPairTitle");
}
