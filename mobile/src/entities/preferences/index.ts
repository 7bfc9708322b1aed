export { AppearanceContext, APPEARANCES, createAppearanceStore, useAppearance } from "./model/appearanceStore";
