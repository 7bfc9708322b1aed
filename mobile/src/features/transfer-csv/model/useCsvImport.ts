import { useState } from "react";

import { useUnits } from "@/entities/profile";
import { useAccountStore, useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import { type JobRunner, showToast, useJobRunner } from "@/shared/ui";

import { type CsvAnswers, CsvImportError } from "./CsvImportError";
import { createLastImportStore, type LastImport } from "./lastImportStore";
import { type ImportItems, type ImportPlan, planImport } from "./planImport";
import { readImportFile } from "./readImportFile";
import { saveImport, undoImport } from "./saveImport";
import { type ReportProgress, runStepsAsync } from "./steps";
import type { Table } from "./table/table";

export interface ImportFile {
  name: string;
  tables: Table[];
  answers: CsvAnswers;
}

type ImportState =
  | { step: "start" }
  | { step: "refused"; message: string }
  | { step: "question"; file: ImportFile; question: CsvImportError }
  | { step: "preview"; file: ImportFile; plan: ImportPlan }
  | { step: "summary"; result: ImportItems; status: "succeeded" | "cancelled" | "failed" };

type JobName = "reading" | "importing" | "undoing";

interface CsvImport extends Omit<JobRunner, "runJob"> {
  state: ImportState;
  jobName: JobName;
  lastImport: LastImport | null;
  chooseFile(): Promise<void>;
  applyAnswers(file: ImportFile, answers: CsvAnswers): Promise<void>;
  importPlan(file: ImportFile, plan: ImportPlan): Promise<void>;
  undoLastImport(): Promise<void>;
}

export function useCsvImport(): CsvImport {
  const { clock, crashReporter, documentPicker, haptics, idGenerator, temporaryFiles } = useServices();
  const stores = useAccountStores();
  const defaultUnit = useUnits().weightUnit;
  const lastImport = useAccountStore(createLastImportStore, store => store.value);
  const { progress, runJob, cancelJob } = useJobRunner();
  const [state, setState] = useState<ImportState>({ step: "start" });
  const [jobName, setJobName] = useState<JobName>("reading");

  async function previewFile(file: ImportFile, reportProgress: ReportProgress): Promise<void> {
    const options = { ...file.answers, defaultUnit, currentDate: clock.getCurrentDate() };
    try {
      setState({
        step: "preview",
        file,
        plan: await runStepsAsync(planImport(file.tables, options, stores), reportProgress),
      });
    } catch (error) {
      if (!(error instanceof CsvImportError) || error.choices.length === 0) throw error;
      setState({ step: "question", file, question: error });
    }
  }

  async function runReadingJob(read: (reportProgress: ReportProgress) => Promise<void>): Promise<void> {
    setJobName("reading");
    const job = await runJob(read);
    if (job.status !== "failed") return;
    if (job.error instanceof CsvImportError) return setState({ step: "refused", message: job.error.message });
    crashReporter.reportError(job.error);
    setState({ step: "refused", message: t("common.unexpectedError") });
  }

  function chooseFile(): Promise<void> {
    return runReadingJob(async reportProgress => {
      const document = await documentPicker.pickDocument();
      if (document === null) return;
      const tables = await readImportFile(document, fraction => reportProgress(fraction / 2)).finally(() =>
        temporaryFiles.deleteFile(document.uri),
      );
      await previewFile({ name: document.name, tables, answers: {} }, fraction => reportProgress((1 + fraction) / 2));
    });
  }

  function applyAnswers(file: ImportFile, answers: CsvAnswers): Promise<void> {
    return runReadingJob(reportProgress =>
      previewFile({ ...file, answers: { ...file.answers, ...answers } }, reportProgress),
    );
  }

  async function importPlan(file: ImportFile, plan: ImportPlan): Promise<void> {
    setJobName("importing");
    const identity = { id: idGenerator.createId(), createdAt: clock.getTimeMs(), fileName: file.name };
    const result: ImportItems = { weighIns: [], entries: [], skippedRows: [...plan.skippedRows] };
    const job = await runJob(reportProgress =>
      runStepsAsync(saveImport(stores, identity, plan, result), reportProgress),
    );
    if (job.status === "failed") crashReporter.reportError(job.error);
    if (job.status === "succeeded") haptics.playSuccess();
    setState({ step: "summary", result, status: job.status });
  }

  async function undoLastImport(): Promise<void> {
    if (lastImport === null) return;
    setJobName("undoing");
    const job = await runJob(reportProgress => runStepsAsync(undoImport(stores, lastImport), reportProgress));
    if (job.status === "failed") crashReporter.reportError(job.error);
    const isUndone = job.status === "succeeded";
    setState({ step: "start" });
    showToast({ message: t(isUndone ? "csv.importUndone" : "csv.undoUnfinished"), isError: !isUndone });
  }

  return { state, progress, jobName, lastImport, chooseFile, applyAnswers, importPlan, undoLastImport, cancelJob };
}
