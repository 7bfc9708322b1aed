import { t } from "@/shared/i18n";

import { type Group, listPartners } from "./groupStore";

export function getGroupTitle(group: Group, userId: string): string {
  if (group.name !== null) return group.name;
  const [friend] = listPartners(group, userId);
  return friend ? t("partners.group.pairTitle", { name: friend.displayName }) : t("partners.group.unnamedPairTitle");
}
