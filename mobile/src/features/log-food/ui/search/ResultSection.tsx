import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { t } from "@/shared/i18n";
import { Button, type IconName, SectionLabel } from "@/shared/ui";

import type { SearchableFood } from "../../model/searchResults";

interface ResultSectionProps {
  label: string;
  icon: IconName;
  foods: readonly SearchableFood[];
  /** The number of rows shown until the user asks for more. */
  initialRowCount: number;
  /** The section collapses when this changes. */
  query: string;
  renderFood: (food: SearchableFood) => ReactNode;
}

export function ResultSection({
  label,
  icon,
  foods,
  initialRowCount,
  query,
  renderFood,
}: ResultSectionProps): ReactNode {
  const [expandedQuery, setExpandedQuery] = useState<string | null>(null);
  if (foods.length === 0) return null;
  const visibleFoods = expandedQuery === query ? foods : foods.slice(0, initialRowCount);
  return (
    <View>
      <SectionLabel label={label} icon={icon} />
      {visibleFoods.map(renderFood)}
      {visibleFoods.length < foods.length && (
        <Button
          variant="link"
          label={t("food.search.showMore")}
          accessibilityLabel={t("food.search.showMoreOf", { section: label })}
          onPress={() => setExpandedQuery(query)}
        />
      )}
    </View>
  );
}
