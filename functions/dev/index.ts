import { createFunctions } from "../src/createFunctions";
import { createCoreServices } from "../src/shared/createCoreServices";

const coreServices = createCoreServices();

module.exports = {
  ...createFunctions({
    ...coreServices,
  }),
};
