import { getFunctionUrl } from "../accounts/helpers";

async function postForm(fields) {
  const url = await getFunctionUrl("relayAppleSignIn");
  return fetch(url, { method: "POST", body: new URLSearchParams(fields), redirect: "manual" });
}

test("redirects state, code and id_token to the app, and no other field", async () => {
  const response = await postForm({ state: "s1", code: "c1", id_token: "a.b.c", user: "{}", redirect_uri: "other://" });
  expect(response.status).toBe(303);
  expect(response.headers.get("Location")).toBe("steadyplate://apple-sign-in?state=s1&code=c1&id_token=a.b.c");
  expect(response.headers.get("Cache-Control")).toBe("no-store");
});

test("redirects a cancellation", async () => {
  const response = await postForm({ state: "s1", error: "user_cancelled_authorize" });
  expect(response.headers.get("Location")).toBe("steadyplate://apple-sign-in?state=s1&error=user_cancelled_authorize");
});

test("encodes URL and header syntax in a value", async () => {
  const fields = { state: "a&code=b#c\r\nSet-Cookie: d", code: "c1", id_token: "a.b.c" };
  const location = new URL((await postForm(fields)).headers.get("Location"));
  expect(Object.fromEntries(location.searchParams)).toEqual(fields);
});

test("refuses a form without a token or an error", async () => {
  expect((await postForm({ state: "s1" })).status).toBe(400);
});

test("refuses a form over the size limit", async () => {
  expect((await postForm({ state: "s1", code: "c1", id_token: "a".repeat(9_000) })).status).toBe(413);
});

test("refuses GET", async () => {
  expect((await fetch(await getFunctionUrl("relayAppleSignIn"))).status).toBe(405);
});
