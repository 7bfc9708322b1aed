import { useEffect, useRef, useState } from "react";

import { useUnsavedInputRegistration } from "../lib/unsavedInput";

const YIELD_INTERVAL_MS = 100;

/** Takes a `fraction` from 0 to 1, or none if it is unchanged. Yields to the UI, and rejects after a cancellation. */
type ReportProgress = (fraction?: number) => Promise<void>;
type JobResult<Value> =
  { status: "succeeded"; value: Value } | { status: "failed"; error: unknown } | { status: "cancelled" };

export interface JobRunner {
  /** From 0 to 1, or null while no job runs. */
  progress: number | null;
  runJob<Value>(run: (reportProgress: ReportProgress) => Promise<Value>): Promise<JobResult<Value>>;
  cancelJob(): void;
}

/** Runs one long job at a time. Leaving the screen cancels it. */
export function useJobRunner(): JobRunner {
  const [progress, setProgress] = useState<number | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  useUnsavedInputRegistration(progress !== null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function createProgressReporter(signal: AbortSignal): ReportProgress {
    let lastYieldTimeMs = -Infinity;
    return async fraction => {
      if (performance.now() - lastYieldTimeMs >= YIELD_INTERVAL_MS) {
        if (fraction !== undefined) setProgress(fraction);
        await new Promise(resolve => setTimeout(resolve));
        lastYieldTimeMs = performance.now();
      }
      if (signal.aborted) throw new Error("The job was cancelled");
    };
  }

  async function runJob<Value>(run: (reportProgress: ReportProgress) => Promise<Value>): Promise<JobResult<Value>> {
    if (abortControllerRef.current !== null) return { status: "cancelled" };
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setProgress(0);
    try {
      return { status: "succeeded", value: await run(createProgressReporter(signal)) };
    } catch (error) {
      return signal.aborted ? { status: "cancelled" } : { status: "failed", error };
    } finally {
      abortControllerRef.current = null;
      setProgress(null);
    }
  }

  return { progress, runJob, cancelJob: () => abortControllerRef.current?.abort() };
}
