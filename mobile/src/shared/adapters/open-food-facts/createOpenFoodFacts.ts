import { type AxiosResponse, create as createHttpClient } from "axios";
import * as z from "zod";

import { APP_VERSION } from "../../config/appVersion";
import { ConnectionError } from "../../services/errors";
import { type OpenFoodFacts, type PackagedProduct, ServiceBusyError } from "../../services/openFoodFacts";
import type { Clock } from "../../services/system";
import { applyAsSoldValues } from "./applyAsSoldValues";
import { createRateLimiter, type RateLimiter } from "./createRateLimiter";
import { convertProductFields, hasOnlyPreparedEnergy, type ProductFields, productSchema } from "./productSchema";

const MAX_PRODUCT_READS_PER_MINUTE = 15;
const MAX_SEARCHES_PER_MINUTE = 10;
/** Leaves most of `MAX_PRODUCT_READS_PER_MINUTE` to barcode scans. */
const MAX_PRODUCT_READS_PER_SEARCH = 3;
const SEARCH_PAGE_SIZE = 20;
const FIELD_NAMES = Object.keys(productSchema.shape).join(",");

const productReplySchema = z.object({ status: z.literal([0, 1]), product: productSchema.optional() });
const searchReplySchema = z.object({ hits: z.array(productSchema) });
const legacySearchReplySchema = z.object({ products: z.array(productSchema) });

export interface OpenFoodFactsSettings {
  /** The developer's address, which Open Food Facts requires in the User-Agent header. */
  contactEmail: string;
  apiUrl?: string;
  searchUrl?: string;
  timeoutMs?: number;
}

/** Keeps only words. Lower case also disables the Lucene keywords AND, OR, NOT and TO. */
function stripSearchOperators(query: string): string {
  const words = query.toLowerCase().match(/[\p{L}\p{M}\p{N}]+(['’.][\p{L}\p{M}\p{N}]+)*/gu) ?? [];
  return words.join(" ").replaceAll("’", "'");
}

function parseReply<Reply>(schema: z.ZodType<Reply>, { data, status }: AxiosResponse): Reply {
  const reply = schema.safeParse(data);
  if (!reply.success) throw new ServiceBusyError(`Open Food Facts sent an unusable reply with HTTP status ${status}`);
  return reply.data;
}

export function createOpenFoodFacts(settings: OpenFoodFactsSettings, clock: Clock): OpenFoodFacts {
  const {
    contactEmail,
    apiUrl = "https://world.openfoodfacts.org",
    searchUrl = "https://search.openfoodfacts.org",
    timeoutMs = 8_000,
  } = settings;
  const productLimiter = createRateLimiter(MAX_PRODUCT_READS_PER_MINUTE, clock);
  const searchLimiter = createRateLimiter(MAX_SEARCHES_PER_MINUTE, clock);

  async function sendRequest(limiter: RateLimiter, url: string, parameters: object = {}): Promise<AxiosResponse> {
    limiter.reserveRequest();
    const response = await createHttpClient()
      .get(url, {
        params: { fields: FIELD_NAMES, ...parameters },
        headers: { "User-Agent": `Steadyplate/${APP_VERSION} (${contactEmail})` },
        timeout: timeoutMs,
        // An unknown barcode has HTTP status 404 and a regular body.
        validateStatus: null,
        // React Native stores and sends cookies by default.
        withCredentials: false,
      })
      .catch(() => {
        // The axios error is dropped because it holds the query.
        throw new ConnectionError("Open Food Facts sent no reply");
      });
    if (response.status === 429) throw new ServiceBusyError("Open Food Facts replied with HTTP status 429");
    return response;
  }

  /** API v2 omits the as-sold values of a product that also has prepared ones. API v3.5 lists both. */
  async function fetchAsSoldValues(fields: ProductFields): Promise<ProductFields> {
    const url = `${apiUrl}/api/v3.5/product/${encodeURIComponent(fields.code)}`;
    const response = await sendRequest(productLimiter, url, { fields: "nutrition" });
    return applyAsSoldValues(fields, response.data);
  }

  async function getProduct(barcode: string): Promise<PackagedProduct | null> {
    const response = await sendRequest(productLimiter, `${apiUrl}/api/v2/product/${encodeURIComponent(barcode)}.json`);
    const { status, product } = parseReply(productReplySchema, response);
    if (status === 0 || product === undefined) return null;
    const fields = { ...product, code: barcode };
    return convertProductFields(hasOnlyPreparedEnergy(fields) ? await fetchAsSoldValues(fields) : fields);
  }

  async function searchLegacyEndpoint(terms: string): Promise<ProductFields[]> {
    const parameters = { search_terms: terms, action: "process", json: 1, page_size: SEARCH_PAGE_SIZE };
    const response = await sendRequest(searchLimiter, `${apiUrl}/cgi/search.pl`, parameters);
    return parseReply(legacySearchReplySchema, response).products;
  }

  /** A hit whose read fails is returned unchanged, so that the other results still show. */
  function completeHits(hits: ProductFields[]): Promise<ProductFields[]> {
    const preparedHits = hits.filter(hasOnlyPreparedEnergy).slice(0, MAX_PRODUCT_READS_PER_SEARCH);
    return Promise.all(
      hits.map(async hit => (preparedHits.includes(hit) ? fetchAsSoldValues(hit).catch(() => hit) : hit)),
    );
  }

  async function searchProducts(query: string): Promise<PackagedProduct[]> {
    const terms = stripSearchOperators(query);
    if (terms === "") return [];
    const parameters = { q: terms, langs: "en", page_size: SEARCH_PAGE_SIZE };
    const response = await sendRequest(searchLimiter, `${searchUrl}/search`, parameters);
    const hits = searchReplySchema.safeParse(response.data).data?.hits ?? (await searchLegacyEndpoint(terms));
    return (await completeHits(hits.filter(hit => hit.code !== ""))).map(convertProductFields);
  }

  return { getProduct, searchProducts };
}
