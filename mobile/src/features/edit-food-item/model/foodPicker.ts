import type { ComponentType } from "react";

import type { FoodItem, MealSlot } from "@/entities/food";

/** The props of a sheet that selects one food. */
export interface FoodPickerProps {
  /** Ranks the user's foods. */
  slot: MealSlot;
  initialQuery?: string;
  /** The item to replace, whose grams the selected food takes. */
  swappedItem?: FoodItem;
  /** Returns whether the item was stored. The sheet then closes. */
  onSelect: (item: FoodItem) => boolean;
  onClose: () => void;
}

export interface FoodPicker extends Pick<FoodPickerProps, "slot"> {
  /** `FoodPickerSheet` of search-food. It is a prop because that slice imports this one. */
  PickerSheet: ComponentType<FoodPickerProps>;
}
