export { createCrashReportFunctions } from "./createCrashReportFunctions";
