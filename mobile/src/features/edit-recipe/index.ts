export { useRecipeDrafts } from "./model/recipeDraftStore";
export { RecipeScreen } from "./ui/RecipeScreen";
