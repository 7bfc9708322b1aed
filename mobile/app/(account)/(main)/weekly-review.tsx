export { WeeklyReviewScreen as default } from "@/features/review-week";
