import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { GOAL_TYPES } from "@/entities/profile";
import { GoalScreen } from "@/features/edit-goal";

export default function GoalRoute(): ReactNode {
  const { goalType } = useLocalSearchParams();
  return <GoalScreen initialGoalType={GOAL_TYPES.find(type => type === goalType)} />;
}
