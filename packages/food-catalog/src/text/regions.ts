const BRITISH_ENGLISH_REGIONS = new Set(["GB", "IE", "AU", "NZ", "ZA", "IM", "JE", "GG", "GI", "MT"]);

/** True where "biscuit" means a cookie and "chips" means fries. `region` is an ISO 3166-1 code. */
export function usesBritishNames(region = "US"): boolean {
  return BRITISH_ENGLISH_REGIONS.has(region.toUpperCase());
}

/** Bit masks. */
export const DIALECTS = { american: 1, british: 2, all: 3 };

export function getDialect(region: string | undefined): number {
  return usesBritishNames(region) ? DIALECTS.british : DIALECTS.american;
}
