export { MilestoneBar } from "./MilestoneBar";
export { PaceTile } from "./PaceTile";
