import type { ReactNode } from "react";
import { View } from "react-native";

import { createBarcodeFoodKey } from "@/entities/food";
import { FoodIcon } from "@/entities/food/ui";
import { t } from "@/shared/i18n";
import { createStyleSheetHook, spacing, Text, Touchable } from "@/shared/ui";

import type { ProductPrefill } from "../model/packagedFood";

export function IncompleteProductRow({
  prefill,
  onPress,
}: {
  prefill: ProductPrefill;
  onPress: () => void;
}): ReactNode {
  const styles = useStyleSheet();
  const name = prefill.name || t("barcode.search.unnamedProduct");
  const detail = prefill.detail || prefill.barcode;
  return (
    <Touchable
      aria-label={t("barcode.search.addDetailsFor", { product: `${name}, ${detail}` })}
      onPress={onPress}
      style={styles.row}
    >
      <FoodIcon food={{ foodKey: createBarcodeFoodKey(prefill.barcode), name, barcode: prefill.barcode }} />
      <View style={styles.label}>
        <Text weight="medium" numberOfLines={3}>
          {name}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {detail}
        </Text>
      </View>
      <Text variant="detail" weight="semibold" color="accentText" align="right" style={styles.action}>
        {t("barcode.search.addDetails")}
      </Text>
    </Touchable>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 58,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.raised,
  },
  label: { flex: 1, gap: 2 },
  action: { maxWidth: "42%" },
}));
