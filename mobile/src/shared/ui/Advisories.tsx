import type { ReactNode } from "react";

import { t } from "../i18n";
import { ListRow } from "./ListRow";
import { RowGroup } from "./RowGroup";

const ADVISORIES = [
  { name: "medical", icon: "medkit-outline" },
  { name: "eating", icon: "heart-outline" },
  { name: "tracking", icon: "shield-checkmark-outline" },
] as const;

export function Advisories(): ReactNode {
  return (
    <RowGroup>
      {ADVISORIES.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`legal.advisories.${name}.title`)}
          detail={t(`legal.advisories.${name}.detail`)}
        />
      ))}
    </RowGroup>
  );
}
