import type { ReactNode } from "react";

import type { FoodItem } from "@/entities/food";

import type { FoodPicker } from "../model/foodPicker";
import { FoodEditorSheet } from "./FoodEditorSheet";

interface ServingSheetProps extends Partial<FoodPicker> {
  /** The food with its initial amount. */
  item: FoodItem;
  /** Returns whether the item was stored. The sheet then closes. */
  onAdd: (item: FoodItem) => boolean;
  onClose: () => void;
  /** Shown above the button. */
  children?: ReactNode;
}

/** The editor for a food that is about to be added. */
export function ServingSheet({ onAdd, children, ...editorProps }: ServingSheetProps): ReactNode {
  return <FoodEditorSheet {...editorProps} onSave={onAdd} renderRows={() => children} />;
}
