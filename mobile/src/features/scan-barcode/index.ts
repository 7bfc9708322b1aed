export { useStorePackagedFood } from "./api/useStorePackagedFood";
export { Attribution } from "./ui/Attribution";
export { PackagedFoodResults } from "./ui/PackagedFoodResults";
export { ScanBarcodeButton } from "./ui/ScanBarcodeButton";
export { ScanBarcodeScreen } from "./ui/ScanBarcodeScreen";
