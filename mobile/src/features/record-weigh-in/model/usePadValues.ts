import { type Dispatch, type SetStateAction, useState } from "react";

import type { CalendarDate } from "@/shared/lib/calendarDate";
import type { WeightUnit } from "@/shared/lib/units";
import { useCurrentDate } from "@/shared/services";
import { useFormDraft } from "@/shared/ui";

interface PadValues {
  selectedDate: CalendarDate | null;
  typedText: string | null;
  /** The date of the last key press. A typed weight keeps it at midnight, while an untouched pad follows the clock. */
  keyPressDate: CalendarDate;
}

/** Holds the pad's input. After a restart it is restored on the same day only, because the defaults hold the date. */
export function usePadValues(
  editedDate: CalendarDate | null,
  unit: WeightUnit,
): [PadValues, Dispatch<SetStateAction<PadValues>>] {
  const emptyInput = { selectedDate: editedDate, typedText: null };
  const [values, setValues] = useState<PadValues>({ ...emptyInput, keyPressDate: useCurrentDate() });
  useFormDraft({
    formKey: `weighIn:${unit}`,
    defaultValues: { ...values, ...emptyInput },
    values,
    onRestore: changedValues => setValues({ ...values, ...changedValues }),
  });
  return [values, setValues];
}
