import { BASIC_ACTORS, testAccessMatrix } from "./rulesFixtures";

describe.each([
  ["subscriptions/owner", { status: "active", plan: "year", expiresAt: new Date("2099-01-01") }],
  ["scanQuotas/owner", { date: "2027-01-08", count: 0 }],
])("%s", (path, data) => {
  testAccessMatrix({ path, data, actors: BASIC_ACTORS, allowedActors: { get: ["owner"] } });
});

describe.each([
  "deletionMarkers",
  "emailCodes",
  "joinCodes",
  "nameReports",
  "purchases",
  "rateLimits",
  "storeAccounts",
  "users",
  "users/owner/unlisted",
  "unlisted",
])("%s", collectionPath => {
  testAccessMatrix({
    path: `${collectionPath}/owner`,
    data: { userId: "owner" },
    actors: BASIC_ACTORS,
    allowedActors: {},
  });
});
