import { act } from "@testing-library/react-native";

import { createFoodEntryStore } from "@/entities/food";
import { listAllItems } from "@/shared/storage";

import { cameraMock } from "./cameraMock";
import { createTestAccount, openStores } from "./createTestAccount";
import { createPackagedProduct } from "./fakes/createFakeOpenFoodFacts";
import { advanceTimers, renderApp } from "./renderApp";

export const KNOWN_BARCODE = createPackagedProduct().barcode;
export const UNKNOWN_BARCODE = "2000000000060";

/** Starts the app at `url` with one product in Open Food Facts. Other options go to `createTestAccount`. */
export async function renderWithProduct(url, { product, ...accountOptions } = {}) {
  const { services } = createTestAccount(accountOptions);
  services.openFoodFacts.products.push(createPackagedProduct(product));
  const app = await renderApp(services, url);
  const listEntries = () => listAllItems(openStores(services).getStore(createFoodEntryStore).getState());
  return { app, services, listEntries };
}

export async function scanBarcode(data, result = {}) {
  act(() => cameraMock.props.onBarcodeScanned({ type: "ean13", data, cornerPoints: [], ...result }));
  await advanceTimers(1);
}
