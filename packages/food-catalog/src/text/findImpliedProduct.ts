import { createFoodLookup } from "./createFoodLookup";

/** Returns the product that a maker or a shape implies: "soup" for "Progresso", "granola" for "clusters". */
export const findImpliedProduct = createFoodLookup(() => require("../../data/impliedProducts.json"));
