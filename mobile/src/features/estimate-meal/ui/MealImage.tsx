import { Image } from "expo-image";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { t } from "@/shared/i18n";
import { radii, useColors } from "@/shared/ui";

interface MealImageProps {
  uri: string;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
  /** Drawn over the photo. */
  children?: ReactNode;
}

/** Shows the photo without caching it, so that deleting its file leaves no copy. */
export function MealImage({ uri, style, children }: MealImageProps): ReactNode {
  return (
    <View style={[styles.frame, { backgroundColor: useColors().surface }, style]}>
      <Image
        accessible
        accessibilityLabel={t("meal.photo.label")}
        source={{ uri }}
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: "hidden", borderRadius: radii.card } });
