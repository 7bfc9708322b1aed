import type { ReactNode } from "react";

import { useUnits } from "@/entities/profile";
import { formatDate, t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import { formatNumber, sumBy } from "@/shared/lib/numbers";
import { type AmountFigure, getDisplayedEnergy, getWeightFigure } from "@/shared/lib/units";
import { Card, Figure, Notice, NumberTile, Text, WrapRow } from "@/shared/ui";

import type { CsvAnswers } from "../model/CsvImportError";
import { listGuesses, listUnusedParts } from "../model/listGuesses";
import type { ImportPlan } from "../model/planImport";
import type { ImportFile } from "../model/useCsvImport";
import { getDisplayUnit } from "../model/weight/createWeightReader";
import { GuessList } from "./GuessList";
import { SkippedRowList } from "./SkippedRowList";

const MAX_LISTED_NAME_COUNT = 60;

interface RangeCardProps<Item> {
  countLabel: string;
  /** Oldest first. */
  items: Item[];
  getFigure: (item: Item) => AmountFigure;
}

function RangeCard<Item extends { date: CalendarDate }>({
  countLabel,
  items,
  getFigure,
}: RangeCardProps<Item>): ReactNode {
  const [firstItem, lastItem] = [items[0], items.at(-1)];
  if (firstItem === undefined || lastItem === undefined) return null;
  return (
    <Card>
      <Figure value={formatNumber(items.length)} unit={countLabel} />
      <WrapRow>
        <NumberTile
          label={t("csv.preview.first", { date: formatDate(firstItem.date, "shortDate") })}
          {...getFigure(firstItem)}
        />
        <NumberTile
          label={t("csv.preview.last", { date: formatDate(lastItem.date, "shortDate") })}
          {...getFigure(lastItem)}
        />
      </WrapRow>
    </Card>
  );
}

function UnusedNames({ kind, names }: { kind: "columns" | "files"; names: string[] }): ReactNode {
  if (names.length === 0) return null;
  const nameList = names.slice(0, MAX_LISTED_NAME_COUNT).join(", ") + (names.length > MAX_LISTED_NAME_COUNT ? "…" : "");
  return (
    <Text variant="detail" color="secondaryText">
      {t(`csv.preview.unused.${kind}`, { names: nameList })}
    </Text>
  );
}

interface ImportPreviewProps {
  file: ImportFile;
  plan: ImportPlan;
  onCorrect: (answers: CsvAnswers) => void;
}

export function ImportPreview({ file, plan, onCorrect }: ImportPreviewProps): ReactNode {
  const { energyUnit } = useUnits();
  const { weighIns, entries, weights, food } = plan;
  const foodDays = [...new Set(entries.map(({ date }) => date))].sort().map(date => ({ date }));
  const hasReadableRows = weights.weighIns.length + food.entries.length > 0;
  const unusedParts = listUnusedParts(file.tables, plan);

  function getDayFigure({ date }: { date: CalendarDate }): AmountFigure {
    const dayEntries = entries.filter(entry => entry.date === date);
    return {
      value: formatNumber(sumBy(dayEntries, ({ kcal }) => getDisplayedEnergy(kcal, energyUnit))),
      unit: energyUnit,
    };
  }

  return (
    <>
      <Text variant="detail" color="secondaryText" numberOfLines={1}>
        {file.name}
      </Text>
      <RangeCard
        countLabel={t("csv.preview.weighInCount", { count: weighIns.length })}
        items={weighIns}
        getFigure={({ weightKg, unit }) => getWeightFigure(weightKg, getDisplayUnit(unit))}
      />
      <RangeCard
        countLabel={t("csv.preview.foodDayCount", { count: foodDays.length })}
        items={foodDays}
        getFigure={getDayFigure}
      />
      {weighIns.length + entries.length === 0 && (
        <Notice message={t(hasReadableRows ? "csv.preview.nothingNew" : "csv.preview.nothingRead")} />
      )}
      {weights.layout.readers.some(reader => reader.isUnitAssumed) && <Notice message={t("csv.preview.assumedUnit")} />}
      <GuessList guesses={listGuesses(file.tables, file.answers, plan)} onCorrect={onCorrect} />
      <SkippedRowList skippedRows={plan.skippedRows} />
      <UnusedNames kind="columns" names={unusedParts.columns} />
      <UnusedNames kind="files" names={unusedParts.files} />
    </>
  );
}
