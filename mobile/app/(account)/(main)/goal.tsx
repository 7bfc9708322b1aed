export { GoalScreen as default } from "@/features/edit-goal";
