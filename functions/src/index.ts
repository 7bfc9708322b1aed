import { createFunctions } from "./createFunctions";
import { createReleaseServices } from "./createReleaseServices";

module.exports = createFunctions(createReleaseServices());
