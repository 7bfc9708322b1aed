import { useUnits } from "@/entities/profile";
import type { ProgressPhoto } from "@/entities/progress-photo";
import { createWeighInStore, selectWeighIn } from "@/entities/weight";
import { useAccountStore } from "@/shared/account";
import { formatDate } from "@/shared/i18n";
import { formatWeight } from "@/shared/lib/units";

interface PhotoCaptions {
  /** Returns null when the photo's date has no weigh-in. */
  formatPhotoWeight: (photo: ProgressPhoto) => string | null;
  /** Returns the date and any weight, such as "4 Jan 2027 · 70.0 kg". */
  formatCaption: (photo: ProgressPhoto) => string;
}

export function usePhotoCaptions(): PhotoCaptions {
  const unit = useUnits().weightUnit;
  const weighInState = useAccountStore(createWeighInStore, state => state);

  function formatPhotoWeight(photo: ProgressPhoto): string | null {
    const weighIn = selectWeighIn(weighInState, photo.date);
    return weighIn && formatWeight(weighIn.weightKg, unit);
  }

  return {
    formatPhotoWeight,
    formatCaption: photo => [formatDate(photo.date, "shortDate"), formatPhotoWeight(photo)].filter(Boolean).join(" · "),
  };
}
