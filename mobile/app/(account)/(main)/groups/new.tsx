import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { CreateGroupScreen } from "@/features/manage-groups";

export default function NewGroupRoute(): ReactNode {
  const { kind } = useLocalSearchParams();
  return <CreateGroupScreen kind={kind === "group" ? "group" : "pair"} />;
}
