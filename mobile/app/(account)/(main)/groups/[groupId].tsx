import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { GroupScreen } from "@/widgets/partners";

export default function GroupRoute(): ReactNode {
  const { groupId } = useLocalSearchParams();
  return <GroupScreen groupId={String(groupId)} />;
}
