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

interface PadValuesState extends PadValues {
  /** True from the restore of a draft until the next change. */
  isRestored: boolean;
  setValues: Dispatch<SetStateAction<PadValues>>;
}

/** Holds the pad's input. A draft is restored on the same day only, because its `defaultValues` hold `keyPressDate`. */
export function usePadValues(editedDate: CalendarDate | null, unit: WeightUnit): PadValuesState {
  const emptyInput = { selectedDate: editedDate, typedText: null };
  const [values, setValues] = useState<PadValues>({ ...emptyInput, keyPressDate: useCurrentDate() });
  const [restoredValues, setRestoredValues] = useState<PadValues | null>(null);
  useFormDraft({
    formKey: `weighIn:${unit}`,
    defaultValues: { ...values, ...emptyInput },
    values,
    onRestore: changedValues => {
      const nextValues = { ...values, ...changedValues };
      setValues(nextValues);
      setRestoredValues(nextValues);
    },
    // A toast would move the keypad during typing.
    hasToast: false,
  });
  return { ...values, isRestored: values === restoredValues, setValues };
}
