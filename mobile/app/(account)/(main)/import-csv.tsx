export { ImportCsvScreen as default } from "@/features/transfer-csv";
