export { createAnsweredWeekStore } from "./model/answeredWeekStore";
export { useReviewPrompt } from "./model/useReviewPrompt";
export { WeeklyReviewScreen } from "./ui/WeeklyReviewScreen";
