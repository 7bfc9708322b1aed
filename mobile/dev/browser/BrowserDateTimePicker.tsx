import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { type ReactNode, useRef } from "react";

import { t } from "@/shared/i18n";
import type { DateTimePickerProps } from "@/shared/services/systemUi";
import { Button, Sheet } from "@/shared/ui";

const INPUT_PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onClose,
}: DateTimePickerProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);
  const pattern = INPUT_PATTERNS[mode];

  function confirmSelection(): void {
    if (!inputRef.current?.reportValidity()) return;
    onSelect(parse(inputRef.current.value, pattern, value));
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <input
        ref={inputRef}
        type={mode}
        required
        aria-label={title}
        defaultValue={format(value, pattern)}
        min={minimumDate && format(minimumDate, pattern)}
        max={maximumDate && format(maximumDate, pattern)}
        style={{ font: "18px system-ui", padding: 12, borderRadius: 12, border: 0 }}
      />
      <Button label={t("common.done")} onPress={confirmSelection} />
    </Sheet>
  );
}
