import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { t } from "@/shared/i18n";
import { Button, type IconName, SectionLabel } from "@/shared/ui";

const PAGE_ROW_COUNT = 20;

interface ResultSectionProps<Result> {
  label: string;
  icon: IconName;
  results: readonly Result[];
  /** The number of rows shown until the user asks for more. */
  initialRowCount: number;
  /** The section collapses when this changes. */
  query: string;
  renderResult: (result: Result) => ReactNode;
}

export function ResultSection<Result>({
  label,
  icon,
  results,
  initialRowCount,
  query,
  renderResult,
}: ResultSectionProps<Result>): ReactNode {
  const [expansion, setExpansion] = useState<{ query: string; rowCount: number } | null>(null);
  if (results.length === 0) return null;
  const rowCount = expansion?.query === query ? expansion.rowCount : initialRowCount;
  return (
    <View>
      <SectionLabel label={label} icon={icon} />
      {results.slice(0, rowCount).map(renderResult)}
      {rowCount < results.length && (
        <Button
          variant="link"
          label={t("foodSearch.showMore")}
          accessibilityLabel={t("foodSearch.showMoreOf", { section: label })}
          onPress={() => setExpansion({ query, rowCount: rowCount + PAGE_ROW_COUNT })}
        />
      )}
    </View>
  );
}
