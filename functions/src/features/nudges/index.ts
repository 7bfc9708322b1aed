export { createNudgeFunctions } from "./createNudgeFunctions";
