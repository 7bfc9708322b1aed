import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ScanBarcodeScreen } from "@/features/log-food";

export default function ScanBarcodeRoute(): ReactNode {
  const { date, slot, source } = useLocalSearchParams();
  return <ScanBarcodeScreen requestedTarget={{ date, slot }} isOpenedFromSearch={source === "search"} />;
}
