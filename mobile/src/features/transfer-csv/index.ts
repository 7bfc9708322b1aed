export { ExportFoodLogRow, ExportWeighInsRow } from "./ui/ExportRows";
export { ImportCsvScreen } from "./ui/ImportCsvScreen";
export { ImportRow } from "./ui/ImportRow";
