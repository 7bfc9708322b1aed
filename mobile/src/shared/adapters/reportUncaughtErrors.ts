import { ConnectionError } from "../services";
import type { CrashReporter } from "../services/system";

// React Native's typings declare this global without its methods.
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, error: unknown) => void;
  }): void;
};

/** Passes uncaught errors and unhandled promise rejections to `crashReporter`. */
export function reportUncaughtErrors(crashReporter: CrashReporter): void {
  const handleErrorByDefault = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    // The default handler ends the process after a fatal error, so it runs last.
    crashReporter.reportError(error);
    handleErrorByDefault(error, isFatal);
  });

  // React Native tracks rejections only in development builds.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, error) => {
      if (!(error instanceof ConnectionError)) crashReporter.reportError(error);
    },
  });
}
