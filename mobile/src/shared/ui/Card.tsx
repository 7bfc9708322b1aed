import { type ReactNode, use } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { ContainerContext, useControlColor } from "./containerContext";
import { radii, spacing } from "./theme/measures";

export function Card({ style, children, ...viewProps }: ViewProps): ReactNode {
  const { isSheet } = use(ContainerContext);
  return (
    <View style={[styles.card, { backgroundColor: useControlColor() }, style]} {...viewProps}>
      <ContainerContext value={{ isSurface: true, isSheet }}>{children}</ContainerContext>
    </View>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radii.card, padding: spacing.lg, gap: spacing.md } });
