export { TodayScreen as default } from "@/widgets/today";
