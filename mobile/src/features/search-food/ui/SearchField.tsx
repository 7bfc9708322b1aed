import { MAX_DESCRIPTION_LENGTH } from "@steadyplate/contracts/mealAnalysis";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { FoodItem } from "@/entities/food";
import { ScanBarcodeButton } from "@/features/scan-barcode";
import { t } from "@/shared/i18n";
import { IconButton, spacing, TextField } from "@/shared/ui";

interface SearchFieldProps {
  query: string;
  error: string | null;
  swappedItem?: FoodItem;
  allowsGroups: boolean;
  onChange: (query: string) => void;
  onSubmit?: () => void;
  /** Returns whether the item was accepted. */
  onScan: (item: FoodItem) => boolean;
}

export function SearchField({
  query,
  error,
  swappedItem,
  allowsGroups,
  onChange,
  onSubmit,
  onScan,
}: SearchFieldProps): ReactNode {
  const addPlaceholder = allowsGroups ? t("foodSearch.placeholders.add") : t("foodSearch.placeholders.pick");
  return (
    <TextField
      label={t("foodSearch.field")}
      isLabelHidden
      icon="search"
      placeholder={swappedItem ? t("foodSearch.placeholders.swap") : addPlaceholder}
      // The keyboard would cover a swap's alternatives, which only an item with grams has.
      autoFocus={!swappedItem || swappedItem.grams === null}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={MAX_DESCRIPTION_LENGTH}
      value={query}
      error={error}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      trailing={
        query === "" ? (
          <ScanBarcodeButton swappedItem={swappedItem} onAdd={onScan} />
        ) : (
          <IconButton
            icon="close-circle"
            color="secondaryText"
            label={t("foodSearch.clear")}
            onPress={() => onChange("")}
          />
        )
      }
      containerStyle={styles.field}
    />
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs } });
