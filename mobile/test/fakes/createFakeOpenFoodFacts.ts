import { ConnectionError } from "@/shared/services";
import { ServiceBusyError } from "@/shared/services/openFoodFacts";

/** An invented product with complete values. */
export function createPackagedProduct(overrides = {}) {
  return {
    barcode: "2000000000015",
    name: "Hazelnut spread",
    brand: "Oakfield",
    per100g: { kcal: 539, proteinG: 6.3, carbsG: 57.5, fatG: 30.9 },
    isLiquid: false,
    servingSize: 15,
    ...overrides,
  };
}

/** Serves `products`, and records each barcode and query in `requests`. */
export function createFakeOpenFoodFacts(network) {
  function receiveRequest(barcodeOrQuery) {
    openFoodFacts.requests.push(barcodeOrQuery);
    if (!network.isOnline()) throw new ConnectionError("Open Food Facts sent no reply");
    if (openFoodFacts.isBusy) throw new ServiceBusyError("Open Food Facts replied with HTTP status 429");
  }

  const openFoodFacts = {
    products: [],
    requests: [],
    isBusy: false,
    getProduct: async barcode => {
      receiveRequest(barcode);
      return openFoodFacts.products.find(product => product.barcode === barcode) ?? null;
    },
    searchProducts: async query => {
      receiveRequest(query);
      return openFoodFacts.products.filter(({ name, brand }) => `${brand} ${name}`.toLowerCase().includes(query));
    },
  };
  return openFoodFacts;
}
