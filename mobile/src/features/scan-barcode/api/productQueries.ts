import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { createOwnFoodStore } from "@/entities/food";
import { useAccountStores } from "@/shared/account";
import { ConnectionError, useServices } from "@/shared/services";
import type { PackagedProduct } from "@/shared/services/openFoodFacts";

import type { BarcodeCandidates } from "../model/barcodes";
import { convertProduct, findStoredFood, type ProductMatch } from "../model/packagedFood";

const CACHE_DURATION_MS = 60 * 60 * 1000;
const CACHE_OPTIONS = { staleTime: CACHE_DURATION_MS, gcTime: CACHE_DURATION_MS };

export type LookupResult = ProductMatch & { isStored: boolean };
export type FailureKind = "offline" | "busy";

export function getFailureKind(error: Error): FailureKind {
  return error instanceof ConnectionError ? "offline" : "busy";
}

export function useProductSearch(query: string): UseQueryResult<PackagedProduct[]> {
  const { openFoodFacts } = useServices();
  const normalizedQuery = query.trim().toLowerCase();
  return useQuery({
    queryKey: ["openFoodFacts", "search", normalizedQuery],
    queryFn: () => openFoodFacts.searchProducts(normalizedQuery),
    refetchOnWindowFocus: false,
    ...CACHE_OPTIONS,
  });
}

/** Returns a function that reads one product, from the cache where possible. */
export function useFetchProduct(): (barcode: string) => Promise<PackagedProduct | null> {
  const { openFoodFacts } = useServices();
  const queryClient = useQueryClient();
  return barcode =>
    queryClient.fetchQuery({
      queryKey: ["openFoodFacts", "product", barcode],
      queryFn: () => openFoodFacts.getProduct(barcode),
      ...CACHE_OPTIONS,
    });
}

/** Looks in the user's own foods, then in Open Food Facts. The result is null for an unknown barcode. */
export function useBarcodeLookup(): UseMutationResult<LookupResult | null, Error, BarcodeCandidates> {
  const fetchProduct = useFetchProduct();
  const ownFoodStore = useAccountStores().getStore(createOwnFoodStore);

  async function findProduct(candidates: BarcodeCandidates): Promise<LookupResult | null> {
    const food = findStoredFood(ownFoodStore.getState(), candidates);
    if (food) return { food, isStored: true };
    for (const barcode of candidates) {
      const product = await fetchProduct(barcode);
      if (product) return { ...convertProduct(product), isStored: false };
    }
    return null;
  }

  return useMutation({ mutationFn: findProduct });
}
