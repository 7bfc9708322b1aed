import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "@/shared/i18n";
import { Card, Chip, Icon, spacing, Text, WrapRow } from "@/shared/ui";

interface UnmatchedPhrasesCardProps {
  phrases: string[];
  onSearch: (phrase: string) => void;
}

export function UnmatchedPhrasesCard({ phrases, onSearch }: UnmatchedPhrasesCardProps): ReactNode {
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

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  messageRow: { flexDirection: "row", gap: spacing.sm },
  message: { flex: 1 },
});
