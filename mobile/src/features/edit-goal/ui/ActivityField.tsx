import type { ReactNode } from "react";

import { ACTIVITY_LEVELS } from "@/entities/profile";
import { t } from "@/shared/i18n";
import { FieldError, RadioRow, RowGroup } from "@/shared/ui";

import type { GoalForm } from "../model/useGoalForm";

const ACTIVITY_ICONS = {
  1: "desktop-outline",
  2: "walk-outline",
  3: "bicycle-outline",
  4: "barbell-outline",
  5: "flame-outline",
} as const;

export function ActivityField({ form }: { form: GoalForm }): ReactNode {
  return (
    <>
      <FieldError message={form.getError("activity")} />
      <RowGroup>
        {ACTIVITY_LEVELS.map(activity => (
          <RadioRow
            key={activity}
            icon={ACTIVITY_ICONS[activity]}
            title={t(`goal.activity.level${activity}.title`)}
            detail={t(`goal.activity.level${activity}.detail`)}
            isSelected={form.values.activity === activity}
            onPress={() => form.setValues({ activity })}
          />
        ))}
      </RowGroup>
    </>
  );
}
