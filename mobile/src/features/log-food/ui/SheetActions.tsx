import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button, WrapRow } from "@/shared/ui";

export interface SheetAction {
  label: string;
  onPress: () => void;
}

export function SheetActions({ primary, destructive }: { primary: SheetAction; destructive?: SheetAction }): ReactNode {
  return (
    <WrapRow>
      {destructive && <Button {...destructive} variant="destructive" icon="trash-outline" style={styles.destructive} />}
      <Button {...primary} style={styles.primary} />
    </WrapRow>
  );
}

const styles = StyleSheet.create({ destructive: { flexGrow: 1 }, primary: { flexGrow: 8 } });
