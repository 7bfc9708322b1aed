import type { ReactNode } from "react";
import { View } from "react-native";

import { t } from "@/shared/i18n";
import { Card, Chip, createStyleSheetHook, Icon, spacing, Text, WrapRow } from "@/shared/ui";

interface UnmatchedPhrasesCardProps {
  phrases: string[];
  onSearch: (phrase: string) => void;
}

export function UnmatchedPhrasesCard({ phrases, onSearch }: UnmatchedPhrasesCardProps): ReactNode {
  const styles = useStyleSheet();
  return (
    <Card style={styles.card}>
      <View style={styles.messageRow}>
        <Icon name="help-circle-outline" color="warning" />
        <Text variant="detail" style={styles.message}>
          {t("meal.review.unmatched", { count: phrases.length })}
        </Text>
      </View>
      <WrapRow>
        {phrases.map(phrase => (
          <Chip
            key={phrase}
            icon="add"
            label={phrase}
            accessibilityLabel={t("meal.review.findPhrase", { phrase })}
            onPress={() => onSearch(phrase)}
          />
        ))}
      </WrapRow>
    </Card>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  card: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.raised,
  },
  messageRow: { flexDirection: "row", gap: spacing.sm },
  message: { flex: 1 },
}));
