import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { t } from "@/shared/i18n";
import { Button, Sheet, TextField } from "@/shared/ui";

import { type BarcodeCandidates, parseBarcode } from "../model/barcodes";

interface TypedBarcodeSheetProps {
  isLookingUp: boolean;
  onSubmit: (candidates: BarcodeCandidates) => void;
  onClose: () => void;
}

export function TypedBarcodeSheet({ isLookingUp, onSubmit, onClose }: TypedBarcodeSheetProps): ReactNode {
  const [text, setText] = useState("");
  const [submittedText, setSubmittedText] = useState<string | null>(null);
  const { candidates, error } = parseBarcode(text);

  function submitText(): void {
    setSubmittedText(text);
    if (candidates) onSubmit(candidates);
  }

  return (
    <Sheet
      title={t("barcode.typed.open")}
      subtitle={t("barcode.typed.subtitle")}
      hasUnsavedChanges={text !== ""}
      onClose={onClose}
    >
      <TextField
        label={t("barcode.typed.field")}
        icon="barcode-outline"
        autoFocus
        keyboardType="number-pad"
        // Uncontrolled, because the sheet's portal would deliver the value one commit late.
        error={error && text === submittedText ? t(`barcode.typed.${error}`) : null}
        onChangeText={setText}
        onSubmitEditing={submitText}
        style={styles.input}
      />
      <Button label={t("barcode.typed.submit")} isLoading={isLookingUp} onPress={submitText} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ input: { fontSize: 20, fontWeight: "600", letterSpacing: 1 } });
