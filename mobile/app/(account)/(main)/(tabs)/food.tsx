export { FoodDayScreen as default } from "@/widgets/food-day";
