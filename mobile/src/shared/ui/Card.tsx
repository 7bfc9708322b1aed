import { type ReactNode, use } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { ContainerContext, useControlFill } from "./containerContext";
import { radii, spacing } from "./theme/measures";

export function Card({ style, children, ...viewProps }: ViewProps): ReactNode {
  const { background, isSheet } = use(ContainerContext);
  return (
    <View style={[styles.card, useControlFill(), style]} {...viewProps}>
      <ContainerContext value={{ background: background === "surface" ? "raised" : "surface", isSheet }}>
        {children}
      </ContainerContext>
    </View>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radii.card, padding: spacing.lg, gap: spacing.md } });
