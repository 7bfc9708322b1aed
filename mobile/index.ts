import { createReleaseServices } from "@/app/services/createReleaseServices";
import { startApp } from "@/app/startApp";
import { reportUncaughtErrors } from "@/shared/adapters/reportUncaughtErrors";

const services = createReleaseServices();
reportUncaughtErrors(services.crashReporter);
startApp(services);
