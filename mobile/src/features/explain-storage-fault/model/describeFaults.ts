import { calendarDateSchema } from "@steadyplate/contracts/primitives";

import { findStoreLabel, formatDate, t } from "@/shared/i18n";
import { parseFaultKey, type StorageFault } from "@/shared/storage";

const MAX_NAME_COUNT = 3;

/** A partition's name is a period if one of these suffixes completes it to a date. */
const PERIOD_FORMATS = [
  { suffix: "", style: "shortDate" },
  { suffix: "-01", style: "monthYear" },
  { suffix: "-01-01", style: "year" },
] as const;

function describeFault(fault: StorageFault): string {
  const { storeName, partitionName } = parseFaultKey(fault);
  const label = findStoreLabel(storeName) ?? storeName;
  const format = PERIOD_FORMATS.find(({ suffix }) => calendarDateSchema.safeParse(partitionName + suffix).success);
  if (format === undefined) return label;
  return t("storage.fault.period", { label, period: formatDate(partitionName + format.suffix, format.style) });
}

/** Returns a list such as "Weigh-ins (2026), Goals". */
export function describeFaults(faults: StorageFault[]): string {
  const allNames = [...new Set(faults.map(describeFault))];
  const names = allNames.slice(0, MAX_NAME_COUNT).join(", ");
  const count = allNames.length - MAX_NAME_COUNT;
  return count > 0 ? t("storage.fault.more", { names, count }) : names;
}
