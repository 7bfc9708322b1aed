import { useUnits } from "@/entities/profile";
import { createWeighInStore, type WeighIn } from "@/entities/weight";
import { useAccountStores } from "@/shared/account";
import { t } from "@/shared/i18n";
import { formatWeight } from "@/shared/lib/units";
import { showUndoToast, useRunSave } from "@/shared/ui";

/** Returns a function that deletes a weigh-in, offers undo, and returns whether the deletion was stored. */
export function useDeleteWeighIn(): (weighIn: WeighIn) => boolean {
  const store = useAccountStores().getStore(createWeighInStore);
  const unit = useUnits().weightUnit;
  const runSave = useRunSave();

  return weighIn => {
    if (!runSave(() => store.getState().deleteItems([weighIn]))) return false;
    const message = t("weight.history.deleted", { weight: formatWeight(weighIn.weightKg, unit) });
    showUndoToast(message, () => runSave(() => store.getState().saveItems([weighIn])));
    return true;
  };
}
