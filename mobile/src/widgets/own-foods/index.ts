export { OwnFoodsScreen } from "./ui/OwnFoodsScreen";
