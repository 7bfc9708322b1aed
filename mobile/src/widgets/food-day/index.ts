export { FoodDayScreen } from "./ui/FoodDayScreen";
