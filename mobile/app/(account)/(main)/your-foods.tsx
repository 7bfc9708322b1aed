export { OwnFoodsScreen as default } from "@/widgets/own-foods";
