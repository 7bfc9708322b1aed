import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { LogBarcodeScreen } from "@/features/log-food";

export default function ScanBarcodeRoute(): ReactNode {
  const { date, slot, source } = useLocalSearchParams();
  return <LogBarcodeScreen requestedTarget={{ date, slot }} isOpenedFromSearch={source === "search"} />;
}
