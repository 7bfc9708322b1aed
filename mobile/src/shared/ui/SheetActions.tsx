import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "./Button";
import { IconButton } from "./IconButton";
import { WrapRow } from "./WrapRow";

export interface SheetAction {
  label: string;
  onPress: () => void;
}

interface SheetActionsProps {
  primary: SheetAction;
  destructive?: SheetAction;
  /** A button between the two. The destructive button then shows only its icon, so that one line holds all three. */
  children?: ReactNode;
}

export function SheetActions({ primary, destructive, children }: SheetActionsProps): ReactNode {
  return (
    <WrapRow>
      {destructive && children && <IconButton {...destructive} isFilled icon="trash-outline" color="error" />}
      {destructive && !children && (
        <Button {...destructive} variant="destructive" icon="trash-outline" style={styles.secondary} />
      )}
      {children && <View style={styles.secondary}>{children}</View>}
      <Button {...primary} style={styles.primary} />
    </WrapRow>
  );
}

const styles = StyleSheet.create({ secondary: { flexGrow: 1 }, primary: { flexGrow: 8 } });
