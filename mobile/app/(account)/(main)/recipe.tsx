import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RecipeScreen } from "@/features/edit-recipe";

export default function RecipeRoute(): ReactNode {
  const { foodKey } = useLocalSearchParams();
  return <RecipeScreen key={String(foodKey)} foodKey={typeof foodKey === "string" ? foodKey : undefined} />;
}
