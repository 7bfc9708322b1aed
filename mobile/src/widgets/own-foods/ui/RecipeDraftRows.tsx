import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useRecipeDrafts } from "@/features/edit-recipe";
import { t } from "@/shared/i18n";
import { ListRow, RowGroup, spacing } from "@/shared/ui";

export function RecipeDraftRows(): ReactNode {
  const drafts = useRecipeDrafts();
  if (drafts.length === 0) return null;
  return (
    <View style={styles.container}>
      <RowGroup>
        {drafts.map(({ foodKey, name }) => (
          <ListRow
            key={foodKey}
            icon="create-outline"
            title={t("ownFoods.continueDraft", { name: name.trim() || t("recipes.newRecipe") })}
            detail={t("ownFoods.draftDetail")}
            onPress={() => router.navigate({ pathname: "/recipe", params: { foodKey } })}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: spacing.md } });
