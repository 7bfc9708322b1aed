import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getLatestItem, useUnits } from "@/entities/profile";
import { type GoalHistory, type GoalSource, readGoalHistory } from "@/entities/targets";
import { useAccountStores } from "@/shared/account";
import { formatDate, t } from "@/shared/i18n";
import { formatEnergy, formatWeight } from "@/shared/lib/units";
import { RadioRow, RowGroup, spacing, Text } from "@/shared/ui";

interface GoalChoiceProps {
  otherTitle: string;
  otherHistory: GoalHistory;
  selectedSource: GoalSource | null;
  onSelect: (source: GoalSource) => void;
}

/** Asks whether this phone's goal or that of a cloud copy or backup file should apply. */
export function GoalChoice({ otherTitle, otherHistory, selectedSource, onSelect }: GoalChoiceProps): ReactNode {
  const { weightUnit, energyUnit } = useUnits();
  const options = [
    { source: "other", title: otherTitle, history: otherHistory },
    { source: "phone", title: t("goalChoice.thisPhone"), history: readGoalHistory(useAccountStores()) },
  ] as const;

  function describeGoal({ plans, targets }: GoalHistory): string {
    const { goalType, goalWeightKg, startDate } = getLatestItem(plans);
    return t("goalChoice.summary", {
      goal: t(`weight.plan.${goalType}`, { weight: formatWeight(goalWeightKg, weightUnit) }),
      energy: formatEnergy(getLatestItem(targets).kcal, energyUnit),
      date: formatDate(startDate, "shortDate"),
    });
  }

  return (
    <View role="radiogroup" aria-label={t("goalChoice.title")} style={styles.container}>
      <Text role="heading" variant="heading">
        {t("goalChoice.title")}
      </Text>
      <Text variant="detail" color="secondaryText">
        {t("goalChoice.message")}
      </Text>
      <RowGroup>
        {options.map(({ source, title, history }) => (
          <RadioRow
            key={source}
            title={title}
            detail={describeGoal(history)}
            isSelected={source === selectedSource}
            onPress={() => onSelect(source)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
