import { MAX_MEMBER_COUNTS } from "@steadyplate/contracts/groups";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { ListRow, RowGroup } from "@/shared/ui";

const ROWS = [
  { name: "pair", icon: "person-add-outline", route: "/groups/new?kind=pair" },
  { name: "group", icon: "people-outline", route: "/groups/new?kind=group" },
  { name: "join", icon: "key-outline", route: "/groups/join" },
] as const;

export function AddPartnerRows({ onSelect }: { onSelect?: () => void }): ReactNode {
  return (
    <RowGroup>
      {ROWS.map(({ name, icon, route }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`partners.add.${name}.title`)}
          detail={t(`partners.add.${name}.detail`, { memberCount: MAX_MEMBER_COUNTS.group })}
          onPress={() => {
            onSelect?.();
            router.navigate(route);
          }}
        />
      ))}
    </RowGroup>
  );
}
