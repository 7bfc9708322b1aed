export { GoalChoice } from "./ui/GoalChoice";
