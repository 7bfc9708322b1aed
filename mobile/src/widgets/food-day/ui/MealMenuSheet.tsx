import { type ReactNode, useState } from "react";

import { type MealTarget, sumShownNutrients, useFoodEntries } from "@/entities/food";
import { NutrientList } from "@/entities/food/ui";
import { useUnits } from "@/entities/profile";
import { SaveAsMealSheet, SaveAsRecipeSheet } from "@/features/edit-food-item";
import { CopyEntriesSheet, formatEntrySummary, MealEditorSheet, useFoodLog } from "@/features/log-food";
import { t } from "@/shared/i18n";
import { type IconName, ListRow, RowGroup, Sheet, useSheetSubmit } from "@/shared/ui";

const ACTIONS = [
  { name: "copy", icon: "copy-outline" },
  { name: "saveAsMeal", icon: "bookmark-outline" },
  { name: "saveAsRecipe", icon: "book-outline" },
  { name: "edit", icon: "pie-chart-outline" },
  { name: "nutrients", icon: "nutrition-outline" },
] as const satisfies { name: string; icon: IconName }[];

/** Lists what can be done with a whole meal. The selected action's sheet replaces the list. */
export function MealMenuSheet({ meal, onClose }: { meal: MealTarget; onClose: () => void }): ReactNode {
  const { energyUnit } = useUnits();
  const { deleteEntriesWithUndo } = useFoodLog();
  const [actionName, setActionName] = useState<(typeof ACTIONS)[number]["name"] | null>(null);
  const entries = useFoodEntries(meal.date).filter(entry => entry.slot === meal.slot);
  const submitDeletion = useSheetSubmit(deleteEntriesWithUndo, onClose);
  const slotName = t(`food.slotsInSentence.${meal.slot}`);
  const sheetProps = {
    title: t(`food.slots.${meal.slot}`),
    subtitle: formatEntrySummary(entries, energyUnit),
    onClose,
  };

  switch (actionName) {
    case "copy":
      return <CopyEntriesSheet name={slotName} entries={entries} slot={meal.slot} onClose={onClose} />;
    case "saveAsMeal":
      return <SaveAsMealSheet items={entries} onClose={onClose} />;
    case "saveAsRecipe":
      return <SaveAsRecipeSheet items={entries} onClose={onClose} />;
    case "edit":
      return <MealEditorSheet meal={meal} onClose={onClose} />;
    case "nutrients":
      return (
        <Sheet key={actionName} {...sheetProps}>
          <NutrientList totals={sumShownNutrients(entries, energyUnit)} energyUnit={energyUnit} />
        </Sheet>
      );
    case null:
      return (
        <Sheet {...sheetProps}>
          <RowGroup>
            {ACTIONS.map(({ name, icon }) => (
              <ListRow key={name} icon={icon} title={t(`foodDay.menu.${name}`)} onPress={() => setActionName(name)} />
            ))}
            <ListRow
              isDestructive
              icon="trash-outline"
              title={t("common.delete")}
              trailing={false}
              onPress={() => submitDeletion(entries)}
            />
          </RowGroup>
        </Sheet>
      );
  }
}
