import { useState } from "react";

import { useWeightUnit } from "@/entities/profile";
import { createWeighInStore, selectAllWeighIns, type WeighIn } from "@/entities/weight";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import type { PickedDocument } from "@/shared/services/documentPicker";
import { showToast, useRunSave } from "@/shared/ui";

import { CsvImportError } from "./CsvImportError";
import { type CsvOptions, MAX_CSV_BYTE_COUNT, type ParsedWeightCsv, type SkippedRow } from "./parseWeightCsv";
import { planImport, skipStoredDates } from "./planImport";

interface CsvFile {
  name: string;
  text: string;
  options: CsvOptions;
}

type ImportState =
  | { step: "start" }
  | { step: "refused"; message: string }
  | { step: "question"; file: CsvFile; question: CsvImportError }
  | { step: "preview"; file: CsvFile; plan: ParsedWeightCsv }
  | { step: "summary"; savedWeighIns: WeighIn[]; skippedRows: SkippedRow[] };

interface CsvImport {
  state: ImportState;
  isReading: boolean;
  chooseFile(): Promise<void>;
  previewFile(file: CsvFile, changedOptions?: Partial<CsvOptions>): void;
  saveImport(plan: ParsedWeightCsv): void;
  undoImport(savedWeighIns: WeighIn[]): void;
}

export function useCsvImport(): CsvImport {
  const { clock, crashReporter, documentPicker, temporaryFiles } = useServices();
  const weighInStore = useAccountStores().getStore(createWeighInStore);
  const defaultUnit = useWeightUnit();
  const runSave = useRunSave();
  const [state, setState] = useState<ImportState>({ step: "start" });
  const [isReading, setIsReading] = useState(false);

  function previewFile(previousFile: CsvFile, changedOptions?: Partial<CsvOptions>): void {
    const file = { ...previousFile, options: { ...previousFile.options, ...changedOptions } };
    const result = planImport(file.text, file.options, selectAllWeighIns(weighInStore.getState()));
    if (!(result instanceof CsvImportError)) setState({ step: "preview", file, plan: result });
    else if (result.choices.length > 0) setState({ step: "question", file, question: result });
    else setState({ step: "refused", message: result.message });
  }

  async function readDocument({ name, byteCount, readText }: PickedDocument): Promise<void> {
    if (byteCount > MAX_CSV_BYTE_COUNT) return setState({ step: "refused", message: t("csv.errors.tooLarge") });
    const text = await readText().catch(() => null);
    if (text === null) return setState({ step: "refused", message: t("csv.errors.notText") });
    previewFile({ name, text, options: { defaultUnit, currentDate: clock.getCurrentDate() } });
  }

  async function chooseFile(): Promise<void> {
    setIsReading(true);
    try {
      const document = await documentPicker.pickDocument();
      if (document === null) return;
      await readDocument(document);
      temporaryFiles.deleteFile(document.uri);
    } catch (error) {
      crashReporter.reportError(error);
      setState({ step: "refused", message: t("common.unexpectedError") });
    } finally {
      setIsReading(false);
    }
  }

  function saveImport(plan: ParsedWeightCsv): void {
    // Sync or the health store can add a date while the preview is open.
    const { weighIns, skippedRows } = skipStoredDates(plan, selectAllWeighIns(weighInStore.getState()));
    const savedWeighIns = weighIns.map(({ date, weightKg }): WeighIn => ({
      date,
      weightKg,
      source: "import",
      createdAt: clock.getTimeMs(),
    }));
    if (runSave(() => weighInStore.getState().saveItems(savedWeighIns)))
      setState({ step: "summary", savedWeighIns, skippedRows });
  }

  function undoImport(savedWeighIns: WeighIn[]): void {
    if (!runSave(() => weighInStore.getState().deleteItems(savedWeighIns))) return;
    showToast({ message: t("csv.importUndone") });
    setState({ step: "start" });
  }

  return { state, isReading, chooseFile, previewFile, saveImport, undoImport };
}
