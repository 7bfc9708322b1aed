import { getFunctionUrl } from "./helpers";

async function postData(dataJson) {
  const headers = { "Content-Type": "application/json" };
  const response = await fetch(await getFunctionUrl("getAccountStatus"), {
    method: "POST",
    headers,
    body: `{"data":${dataJson}}`,
  });
  return { status: response.status, body: await response.json() };
}

test("a valid body gets 200", async () => {
  expect(await postData('{"userId":"unknown"}')).toEqual({ status: 200, body: { result: { isDeleted: false } } });
});

test.each([
  ["20,000 nested arrays", "[".repeat(20_000) + "]".repeat(20_000)],
  ["an unknown @type", '{"userId":{"@type":"text"}}'],
])("a body with %s gets 400", async (_name, dataJson) => {
  expect(await postData(dataJson)).toMatchObject({
    status: 400,
    body: { error: { status: "INVALID_ARGUMENT", details: { reason: "invalidRequest" } } },
  });
});
