import { once } from "node:events";
import { createServer } from "node:http";

import { createOpenFoodFacts } from "@/shared/adapters/open-food-facts/createOpenFoodFacts";
import { ConnectionError } from "@/shared/services";
import { ServiceBusyError } from "@/shared/services/openFoodFacts";

import { createFakeClock } from "../fakes/systemFakes";

const BARCODE = "2000000000015";
const PRODUCT_PATH = `/api/v2/product/${BARCODE}.json`;
const PRODUCT = { code: BARCODE, product_name: "Oat bar", nutriments: { "energy-kcal_100g": 410 } };
const ERROR_PAGE = "<html><body>Unavailable</body></html>";
const SUCCESS_REPLIES = {
  [PRODUCT_PATH]: [200, { status: 1, product: PRODUCT }],
  "/search": [200, { hits: [PRODUCT] }],
};

let server;

/** `replies` maps a path to `[httpStatus, body]`. A request for any other path gets no reply. */
async function connectClient(replies, settings = {}) {
  const requests = [];
  server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, "http://localhost");
    requests.push({ pathname, parameters: Object.fromEntries(searchParams), headers: request.headers });
    const [httpStatus, body] = replies[pathname] ?? [];
    if (httpStatus) response.writeHead(httpStatus).end(typeof body === "string" ? body : JSON.stringify(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const url = `http://127.0.0.1:${server.address().port}`;
  const clock = createFakeClock("2027-01-07T12:30:00");
  const client = createOpenFoodFacts(
    { contactEmail: "team@example.com", apiUrl: url, searchUrl: url, ...settings },
    clock,
  );
  return { client, clock, requests };
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

describe("getProduct", () => {
  test("returns the product under the requested barcode", async () => {
    const { client } = await connectClient({
      [PRODUCT_PATH]: [200, { status: 1, product: { product_name: "Oat bar" } }],
    });
    expect(await client.getProduct(BARCODE)).toMatchObject({ barcode: BARCODE, name: "Oat bar" });
  });

  test.each([404, 200])("returns null for status 0 with HTTP %i", async httpStatus => {
    const { client } = await connectClient({ [PRODUCT_PATH]: [httpStatus, { status: 0 }] });
    expect(await client.getProduct(BARCODE)).toBeNull();
  });

  test.each([404, 200])("does not read an HTML page with HTTP %i as an unknown barcode", async httpStatus => {
    const { client } = await connectClient({ [PRODUCT_PATH]: [httpStatus, ERROR_PAGE] });
    await expect(client.getProduct(BARCODE)).rejects.toThrow(ServiceBusyError);
  });

  test("sends only the barcode and the field list", async () => {
    const { client, requests } = await connectClient(SUCCESS_REPLIES);
    await client.getProduct(BARCODE);
    expect(Object.keys(requests[0].parameters)).toEqual(["fields"]);
    expect(requests[0].parameters.fields.split(",")).toEqual(
      expect.arrayContaining(["product_name", "product_name_en", "nutriments", "serving_size", "serving_quantity"]),
    );
  });
});

describe("a product with only prepared values in API v2", () => {
  const powder = {
    nutriments: { "energy-kcal_prepared_100g": 68 },
    serving_quantity: 210,
    serving_quantity_unit: "ml",
  };
  const asSoldSet = {
    preparation: "as_sold",
    source: "packaging",
    per: "100g",
    per_quantity: 100,
    per_unit: "g",
    nutrients: { "energy-kcal": { value: 80, unit: "kcal" }, sodium: { value: 50, unit: "mg" } },
  };

  async function getPowder(inputSets) {
    const { client } = await connectClient({
      [PRODUCT_PATH]: [200, { status: 1, product: powder }],
      [`/api/v3.5/product/${BARCODE}`]: [200, { status: "success", product: { nutrition: { input_sets: inputSets } } }],
    });
    return client.getProduct(BARCODE);
  }

  test("gets its as-sold values from API v3.5, without the prepared serving", async () => {
    expect(await getPowder([asSoldSet])).toMatchObject({
      per100g: { kcal: 80, sodiumMg: 50 },
      isLiquid: false,
      servingSize: undefined,
    });
  });

  test("scales as-sold values per serving, and takes that serving", async () => {
    expect(await getPowder([{ ...asSoldSet, per: "serving", per_quantity: 20 }])).toMatchObject({
      per100g: { kcal: 400 },
      servingSize: 20,
    });
  });

  test.each([{ preparation: "prepared" }, { source: "estimate" }, { per_quantity: null }])(
    "ignores an input set with %j",
    async overrides => {
      expect((await getPowder([{ ...asSoldSet, ...overrides }])).per100g).toEqual({});
    },
  );

  test("gets its as-sold values in the first three such search hits", async () => {
    const { client } = await connectClient({
      "/search": [200, { hits: [PRODUCT, ...Array(4).fill({ ...powder, code: BARCODE })] }],
      [`/api/v3.5/product/${BARCODE}`]: [200, { product: { nutrition: { input_sets: [asSoldSet] } } }],
    });
    const products = await client.searchProducts("cocoa");
    expect(products.map(product => product.per100g.kcal)).toEqual([410, 80, 80, 80, undefined]);
  });

  test("stays in the search results when API v3.5 refuses the read", async () => {
    const { client } = await connectClient({
      "/search": [200, { hits: [{ ...powder, code: BARCODE }] }],
      [`/api/v3.5/product/${BARCODE}`]: [429, ERROR_PAGE],
    });
    expect(await client.searchProducts("cocoa")).toMatchObject([{ barcode: BARCODE }]);
  });
});

describe("searchProducts", () => {
  test("returns the hits that have a barcode", async () => {
    const { client } = await connectClient({ "/search": [200, { hits: [PRODUCT, { product_name: "No code" }] }] });
    expect(await client.searchProducts("oat")).toMatchObject([{ barcode: BARCODE, per100g: { kcal: 410 } }]);
  });

  test("sends only the query and constant parameters", async () => {
    const { client, requests } = await connectClient(SUCCESS_REPLIES);
    await client.searchProducts("oat bar");
    expect(requests.map(request => request.parameters)).toEqual([
      { q: "oat bar", langs: "en", page_size: "20", fields: expect.any(String) },
    ]);
  });

  test.each([
    ['brands:"Oakfield" AND (bar* OR -nuts~2)', "brands oakfield and bar or nuts 2"],
    ["sugar-free [1 TO 5] && /cola/^3 \\!?", "sugar free 1 to 5 cola 3"],
    ["Mac & cheese", "mac cheese"],
    ["Ben’s crème fraîche 0.5%", "ben's crème fraîche 0.5"],
    ["豆腐", "豆腐"],
  ])("strips search operators from %s", async (query, expectedTerms) => {
    const { client, requests } = await connectClient(SUCCESS_REPLIES);
    await client.searchProducts(query);
    expect(requests[0].parameters.q).toBe(expectedTerms);
  });

  test("sends no request for a query without words", async () => {
    const { client, requests } = await connectClient(SUCCESS_REPLIES);
    expect(await client.searchProducts("*:*")).toEqual([]);
    expect(requests).toEqual([]);
  });

  test("falls back to the legacy endpoint when the search service fails", async () => {
    const { client, requests } = await connectClient({
      "/search": [502, ERROR_PAGE],
      "/cgi/search.pl": [200, { products: [PRODUCT] }],
    });
    expect(await client.searchProducts("oat")).toMatchObject([{ name: "Oat bar" }]);
    expect(requests[1].parameters).toEqual({
      search_terms: "oat",
      action: "process",
      json: "1",
      page_size: "20",
      fields: expect.any(String),
    });
  });

  test("does not fall back after HTTP 429", async () => {
    const { client, requests } = await connectClient({ "/search": [429, ERROR_PAGE] });
    await expect(client.searchProducts("oat")).rejects.toThrow(ServiceBusyError);
    expect(requests).toHaveLength(1);
  });
});

describe.each([
  ["getProduct", BARCODE, 15],
  ["searchProducts", "oat", 10],
])("%s transport", (methodName, argument, maxRequestsPerMinute) => {
  test("identifies the app and nothing about the user in its headers", async () => {
    const { client, requests } = await connectClient(SUCCESS_REPLIES);
    await client[methodName](argument);
    const { headers } = requests[0];
    expect(headers["user-agent"]).toMatch(/^Steadyplate\/\d+\.\d+\.\d+ \(team@example\.com\)$/);
    expect(Object.keys(headers).sort()).toEqual(["accept", "accept-encoding", "connection", "host", "user-agent"]);
  });

  test.each([429, 503])("reports HTTP %i as busy", async httpStatus => {
    const reply = [httpStatus, ERROR_PAGE];
    const { client } = await connectClient({ [PRODUCT_PATH]: reply, "/search": reply, "/cgi/search.pl": reply });
    await expect(client[methodName](argument)).rejects.toThrow(ServiceBusyError);
  });

  test("reports a timeout as a connection error", async () => {
    const { client } = await connectClient({}, { timeoutMs: 20 });
    await expect(client[methodName](argument)).rejects.toThrow(ConnectionError);
  });

  test("reports a dropped connection as a connection error", async () => {
    const { client } = await connectClient({});
    server.on("request", request => request.socket.destroy());
    await expect(client[methodName](argument)).rejects.toThrow(ConnectionError);
  });

  async function exhaustRateLimit() {
    const { client, clock, requests } = await connectClient(SUCCESS_REPLIES);
    for (let index = 0; index < maxRequestsPerMinute; index++) await client[methodName](argument);
    clock.setTime("2027-01-07T12:30:59");
    return { client, clock, requests };
  }

  test(`sends at most ${maxRequestsPerMinute} requests in a minute`, async () => {
    const { client, requests } = await exhaustRateLimit();
    await expect(client[methodName](argument)).rejects.toThrow(ServiceBusyError);
    expect(requests).toHaveLength(maxRequestsPerMinute);
  });

  test("sends a request again after a minute, despite a refused one", async () => {
    const { client, clock, requests } = await exhaustRateLimit();
    await client[methodName](argument).catch(() => undefined);
    clock.setTime("2027-01-07T12:31:00");
    await client[methodName](argument);
    expect(requests).toHaveLength(maxRequestsPerMinute + 1);
  });
});
