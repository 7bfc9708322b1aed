import { createReleaseServices } from "@/app/services/createReleaseServices";
import { startApp } from "@/app/startApp";
import { reloadOnTimeZoneChange } from "@/shared/adapters/reloadOnTimeZoneChange";
import { reportUncaughtErrors } from "@/shared/adapters/reportUncaughtErrors";

const services = createReleaseServices();
reportUncaughtErrors(services.crashReporter);
reloadOnTimeZoneChange(services);
startApp(services);
