export { useReviewPrompt } from "./model/useReviewPrompt";
export { WeeklyReviewScreen } from "./ui/WeeklyReviewScreen";
