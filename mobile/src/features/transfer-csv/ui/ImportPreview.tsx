import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import { formatDate } from "@/shared/lib/calendarDate";
import { formatNumber } from "@/shared/lib/numbers";
import { formatWeightValue, WEIGHT_UNITS, type WeightUnit } from "@/shared/lib/weightUnits";
import { Card, Figure, NumberTile, SegmentedPicker, Text, WrapRow } from "@/shared/ui";

import type { ParsedWeightCsv } from "../model/parseWeightCsv";
import { SkippedRowList } from "./SkippedRowList";

const UNIT_OPTIONS = WEIGHT_UNITS.map(value => ({ value, label: t(`onboarding.units.${value}.title`) }));

interface ImportPreviewProps {
  fileName: string;
  plan: ParsedWeightCsv;
  defaultUnit: WeightUnit;
  onChangeDefaultUnit: (unit: WeightUnit) => void;
}

export function ImportPreview({
  fileName,
  plan: { weighIns, skippedRows },
  defaultUnit,
  onChangeDefaultUnit,
}: ImportPreviewProps): ReactNode {
  const statedUnits = [...new Set(weighIns.map(weighIn => weighIn.statedUnit))];
  // With the wrong unit, every weight can be out of range.
  const isUnitAssumed =
    statedUnits.includes(null) || (weighIns.length === 0 && skippedRows.some(row => row.reason === "weightOutOfRange"));
  const rangeEnds = [
    ["first", weighIns[0]],
    ["last", weighIns.at(-1)],
  ] as const;

  return (
    <>
      <Card>
        <Text variant="detail" color="secondaryText" numberOfLines={1}>
          {fileName}
        </Text>
        <Figure value={formatNumber(weighIns.length)} unit={t("csv.preview.newCount", { count: weighIns.length })} />
        {weighIns.length === 0 ? (
          <Text>{t("csv.preview.nothingNew")}</Text>
        ) : (
          <WrapRow>
            {rangeEnds.map(([name, weighIn]) => {
              if (weighIn === undefined) return null;
              const unit = weighIn.statedUnit ?? defaultUnit;
              const label = t(`csv.preview.${name}`, { date: formatDate(weighIn.date, "d MMM yyyy") });
              return (
                <NumberTile key={name} label={label} value={formatWeightValue(weighIn.weightKg, unit)} unit={unit} />
              );
            })}
          </WrapRow>
        )}
      </Card>
      {isUnitAssumed && (
        <>
          <Text color="secondaryText">{t("csv.preview.assumedUnit")}</Text>
          <SegmentedPicker options={UNIT_OPTIONS} value={defaultUnit} onChange={onChangeDefaultUnit} />
        </>
      )}
      {!isUnitAssumed && statedUnits.length > 0 && (
        <Text color="secondaryText">{t("csv.preview.statedUnit", { units: statedUnits.join(", ") })}</Text>
      )}
      <SkippedRowList skippedRows={skippedRows} />
    </>
  );
}
