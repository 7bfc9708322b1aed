import type { Nutrients } from "@steadyplate/contracts/nutrients";

/** A product as Open Food Facts describes it. Contributors enter the data, so any value can be absent or wrong. */
export interface PackagedProduct {
  barcode: string;
  /** Empty when unknown. */
  name: string;
  /** Empty when unknown. */
  brand: string;
  /** Of the product as sold. */
  per100g: Partial<Nutrients>;
  /** When true, `per100g` is per 100 ml and the sizes are in millilitres instead of grams. */
  isLiquid: boolean;
  servingSize?: number;
  packSize?: number;
}

/** Open Food Facts replied with an error, or the request would exceed its rate limit. */
export class ServiceBusyError extends Error {
  override name = "ServiceBusyError";
}

/** Both methods reject with `ConnectionError` or `ServiceBusyError`. */
export interface OpenFoodFacts {
  /** Resolves to null when no food has this barcode. */
  getProduct(barcode: string): Promise<PackagedProduct | null>;
  searchProducts(query: string): Promise<PackagedProduct[]>;
}
