import type { ComponentProps, ReactNode } from "react";

import { type FoodItem, joinDetails, listItemWarnings } from "@/entities/food";
import { FoodIcon } from "@/entities/food/ui";
import { Sheet } from "@/shared/ui";

/** A sheet that is headed by an item's icon, name and details. */
export function FoodSheet({
  item,
  ...sheetProps
}: { item: FoodItem } & Omit<ComponentProps<typeof Sheet>, "title">): ReactNode {
  const { subtitle = item.detail } = sheetProps;
  return (
    <Sheet
      {...sheetProps}
      title={item.name}
      subtitle={joinDetails([subtitle, ...listItemWarnings(item)])}
      leading={<FoodIcon food={item} size={44} />}
    />
  );
}
