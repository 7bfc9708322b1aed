import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "@/shared/i18n";
import { IconButton, RowGroup, SectionLabel, spacing, Text } from "@/shared/ui";

interface UnmatchedLinesProps {
  lines: readonly string[];
  onSearch: (line: string) => void;
  onDismiss: (line: string) => void;
}

/** The lines of an ingredient list that matched no food. */
export function UnmatchedLines({ lines, onSearch, onDismiss }: UnmatchedLinesProps): ReactNode {
  if (lines.length === 0) return null;
  return (
    <>
      <SectionLabel icon="help-circle-outline" label={t("recipes.unmatched.title")} />
      <RowGroup>
        {lines.map(line => (
          <View key={line} style={styles.row}>
            <Text style={styles.line}>{line}</Text>
            <IconButton
              icon="search"
              color="accentText"
              label={t("recipes.unmatched.search", { line })}
              onPress={() => onSearch(line)}
            />
            <IconButton
              icon="close"
              color="secondaryText"
              label={t("recipes.unmatched.dismiss", { line })}
              onPress={() => onDismiss(line)}
            />
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", padding: spacing.xs, paddingLeft: spacing.lg },
  line: { flex: 1 },
});
