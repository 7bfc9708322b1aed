import type { ReactNode } from "react";

import type { Plan } from "@/entities/profile";
import { formatArrival } from "@/entities/weight";
import { t } from "@/shared/i18n";
import { addDays } from "@/shared/lib/calendarDate";
import { RowGroup, SwitchRow } from "@/shared/ui";

interface RestartRowProps {
  /** The plan as it would be after the restart. */
  plan: Plan;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function describeArrival({ startDate, startWeightKg, goalWeightKg, ratePerWeekKg }: Plan): string | undefined {
  if (ratePerWeekKg === 0) return undefined;
  const date = addDays(startDate, Math.round((Math.abs(goalWeightKg - startWeightKg) / ratePerWeekKg) * 7));
  return t("review.restart.arrival", { arrival: formatArrival({ kind: "date", date }, startDate) });
}

export function RestartRow({ plan, ...switchProps }: RestartRowProps): ReactNode {
  return (
    <RowGroup>
      <SwitchRow title={t("review.restart.title")} detail={describeArrival(plan)} {...switchProps} />
    </RowGroup>
  );
}
