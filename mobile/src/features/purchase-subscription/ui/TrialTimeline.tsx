import type { ReactNode } from "react";

import { formatDayLabel, t } from "@/shared/i18n";
import { addDays } from "@/shared/lib/calendarDate";
import { useCurrentDate } from "@/shared/services";
import type { Offer } from "@/shared/services/billing";
import { ListRow, RowGroup, SectionLabel } from "@/shared/ui";

import { formatPeriodPrice } from "../model/offerPricing";

const TRIAL_DAY_COUNT = 7;

export function TrialTimeline({ offer }: { offer: Offer }): ReactNode {
  const currentDate = useCurrentDate();
  const formatTrialDay = (dayIndex: number): string => formatDayLabel(addDays(currentDate, dayIndex), currentDate);
  return (
    <>
      <SectionLabel label={t("paywall.timeline.label")} />
      <RowGroup>
        <ListRow icon="lock-open-outline" title={formatTrialDay(0)} detail={t("paywall.timeline.start")} />
        <ListRow
          icon="calendar-outline"
          title={formatTrialDay(TRIAL_DAY_COUNT - 1)}
          detail={t("paywall.timeline.cancel")}
        />
        <ListRow
          icon="card-outline"
          title={formatTrialDay(TRIAL_DAY_COUNT)}
          detail={t("paywall.timeline.charge", { periodPrice: formatPeriodPrice(offer) })}
        />
      </RowGroup>
    </>
  );
}
