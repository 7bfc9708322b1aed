import { MAIN_NUTRIENT_KEYS, NUTRIENT_KEYS, type NutrientKey } from "@steadyplate/contracts/nutrients";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "@/shared/i18n";
import { FieldError, spacing, WrapRow } from "@/shared/ui";

import { EditorRow } from "./EditorRow";

interface NutrientFieldGroupProps {
  error?: string | null;
  /** Expands the group, which then stays expanded. */
  hasOtherNutrients?: boolean;
  renderField: (key: NutrientKey) => ReactNode;
}

/** Lays out calories and macros, and the other nutrients on request. The error has the full width below them. */
export function NutrientFieldGroup({
  error,
  hasOtherNutrients = false,
  renderField,
}: NutrientFieldGroupProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasOtherNutrients && !isExpanded) setIsExpanded(true);
  return (
    <View style={styles.group}>
      <WrapRow>{(isExpanded ? NUTRIENT_KEYS : MAIN_NUTRIENT_KEYS).map(renderField)}</WrapRow>
      <FieldError message={error} />
      {!isExpanded && (
        <EditorRow label={t("foodEditor.moreNutrients")} isExpanded={false} onPress={() => setIsExpanded(true)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });
