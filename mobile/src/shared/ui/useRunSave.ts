import { t } from "../i18n";
import { useServices } from "../services";
import { showToast } from "./toast";

/** Returns a function that runs a store write, plays a haptic or shows the failure, and returns whether it saved. */
export function useRunSave(): (write: () => void) => boolean {
  const { crashReporter, haptics } = useServices();
  return write => {
    try {
      write();
    } catch (error) {
      crashReporter.reportError(error);
      showToast({ message: t("common.saveFailed"), isError: true });
      return false;
    }
    haptics.playSuccess();
    return true;
  };
}
