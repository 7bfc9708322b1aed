import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { ManualFoodSheet, ServingSheet } from "@/features/edit-food-item";
import { t } from "@/shared/i18n";
import { Button, Notice, Sheet, spacing } from "@/shared/ui";

import { useStorePackagedFood } from "../api/useStorePackagedFood";
import type { BarcodeScanner } from "../model/useBarcodeScanner";
import { Attribution } from "./Attribution";
import { FAILURE_ICONS } from "./failureIcons";
import { TypedBarcodeSheet } from "./TypedBarcodeSheet";

interface ScannerSheetsProps {
  scanner: BarcodeScanner;
  /** Shown above the Add button of the serving picker and of manual entry. */
  children: ReactNode;
}

export function ScannerSheets({ scanner, children }: ScannerSheetsProps): ReactNode {
  const { sheet, isLookingUp, lookUpBarcode, openManualEntry, addItem, resumeScanning } = scanner;
  const storePackagedFood = useStorePackagedFood();
  if (sheet === null) return null;
  switch (sheet.name) {
    case "typedEntry":
      return <TypedBarcodeSheet isLookingUp={isLookingUp} onSubmit={lookUpBarcode} onClose={resumeScanning} />;
    case "serving":
      return (
        <ServingSheet
          item={sheet.item}
          onAdd={item => storePackagedFood(item) && addItem(item)}
          onClose={resumeScanning}
        >
          {children}
          {sheet.hasAttribution && <Attribution style={styles.attribution} />}
        </ServingSheet>
      );
    case "manualEntry":
      return (
        <ManualFoodSheet prefill={sheet.prefill} message={sheet.message} onAdd={addItem} onClose={resumeScanning}>
          {children}
        </ManualFoodSheet>
      );
    case "failure": {
      const { failureKind, candidates } = sheet;
      const [barcode] = candidates;
      return (
        <Sheet
          title={t(`barcode.failure.${failureKind}.title`)}
          subtitle={t("barcode.failure.subtitle", { barcode })}
          onClose={resumeScanning}
        >
          <Notice icon={FAILURE_ICONS[failureKind]} message={t(`barcode.failure.${failureKind}.barcodeMessage`)} />
          <Button label={t("common.retry")} isLoading={isLookingUp} onPress={() => lookUpBarcode(candidates)} />
          <Button
            variant="secondary"
            label={t("food.actions.enterManually")}
            isDisabled={isLookingUp}
            onPress={() => openManualEntry({ barcode })}
          />
        </Sheet>
      );
    }
  }
}

// The link's touch area replaces the gaps around it, which leaves more room for the keyboard.
const styles = StyleSheet.create({ attribution: { marginVertical: -spacing.md } });
