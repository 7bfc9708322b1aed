import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text, WrapRow } from "@/shared/ui";

import type { FoodItem } from "../model/foodSchemas";
import { listItemWarnings } from "../model/formatFood";
import { WarningBadge } from "./WarningBadge";

interface FoodLabelProps {
  item: FoodItem;
  details?: string;
  weight?: "medium" | "semibold";
}

/** The leading part of a food's row: its name, its warnings and a line of details. */
export function FoodLabel({ item, details, weight = "medium" }: FoodLabelProps): ReactNode {
  return (
    <View style={styles.container}>
      <WrapRow style={styles.nameRow}>
        <Text weight={weight} style={styles.name}>
          {item.name}
        </Text>
        {listItemWarnings(item).map(warning => (
          <WarningBadge key={warning} label={warning} />
        ))}
      </WrapRow>
      {details !== undefined && (
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {details}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  nameRow: { alignItems: "center", rowGap: 0 },
  name: { maxWidth: "100%" },
});
