import type { OpenFoodFactsSettings } from "@/shared/adapters/open-food-facts/createOpenFoodFacts";

import { DEV_HOST } from "../devHost";
import { SAMPLE_SERVER_PORT } from "./sampleServerPort";

/** Selects the live service when a contact address is set, and the local sample server otherwise. */
export function readOpenFoodFactsSettings(): OpenFoodFactsSettings {
  const contactEmail = process.env.EXPO_PUBLIC_LIVE_OPEN_FOOD_FACTS_CONTACT;
  if (contactEmail) return { contactEmail };
  const sampleServerUrl = `http://${DEV_HOST}:${SAMPLE_SERVER_PORT}`;
  return { contactEmail: "developer@example.com", apiUrl: sampleServerUrl, searchUrl: sampleServerUrl };
}
