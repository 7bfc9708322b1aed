import { parseFoodQuery } from "../amounts/parseFoodQuery";
import { loadCatalogData } from "../data/catalogData";
import { DIALECTS } from "../text/regions";
import { findFoodIndexByName } from "./findFoodIndexByName";

/** Like `parseFoodQuery`, except that a catalog name such as "three cup chicken" has no amount. */
export function parseCatalogQuery(query: string): ReturnType<typeof parseFoodQuery> {
  const parsedQuery = parseFoodQuery(query);
  const isName =
    parsedQuery.amount !== null && findFoodIndexByName(loadCatalogData(), query, DIALECTS.all) !== undefined;
  return isName ? { foodName: query, amount: null } : parsedQuery;
}
