import { splitWords } from "./tokenize";

let productsByName: Map<string, string> | undefined;

function normalizeName(name: string): string {
  return splitWords(name).join(" ");
}

function loadProductsByName(): Map<string, string> {
  const namesByProduct: Record<string, string[]> = require("../../data/impliedProducts.json");
  return new Map(
    Object.entries(namesByProduct).flatMap(([product, names]) => names.map(name => [normalizeName(name), product])),
  );
}

/** Returns the product that a maker or a shape implies: "soup" for "Progresso", "granola" for "clusters". */
export function findImpliedProduct(name: string): string | undefined {
  return (productsByName ??= loadProductsByName()).get(normalizeName(name));
}
