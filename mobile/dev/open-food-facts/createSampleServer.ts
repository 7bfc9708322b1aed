import { createServer, type Server } from "node:http";

import { SAMPLE_PRODUCTS } from "./sampleProducts";

function searchSampleProducts(query: string): object[] {
  return SAMPLE_PRODUCTS.filter(product => {
    const searchText = `${product.brands} ${product.product_name}`.toLowerCase();
    return query.split(" ").every(word => searchText.includes(word));
  });
}

function createReply({ pathname, searchParams }: URL): { httpStatus: number; body: object } {
  if (pathname === "/search")
    return { httpStatus: 200, body: { hits: searchSampleProducts(searchParams.get("q") ?? "") } };
  const product = SAMPLE_PRODUCTS.find(({ code }) => pathname === `/api/v2/product/${code}.json`);
  return product ? { httpStatus: 200, body: { status: 1, product } } : { httpStatus: 404, body: { status: 0 } };
}

/** Serves the sample products on the product and search endpoints of Open Food Facts. */
export function createSampleServer(): Server {
  return createServer((request, response) => {
    const { httpStatus, body } = createReply(new URL(`http://localhost${request.url}`));
    response.writeHead(request.method === "OPTIONS" ? 200 : httpStatus, {
      "Content-Type": "application/json",
      "Access-Control-Allow-Origin": "*",
      "Access-Control-Allow-Headers": "User-Agent",
    });
    response.end(JSON.stringify(body));
  });
}
