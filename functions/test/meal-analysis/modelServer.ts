import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";

export const JPEG_BASE64 = Buffer.from("\xff\xd8\xff\xe0 private meal photo", "latin1").toString("base64");

/** A model item that no catalog food matches. Its macros add up to 290 kcal. */
export const MODEL_ITEM = {
  name: "Xqzv",
  assumptions: "One bowl.",
  grams: 200,
  proteinG: 20,
  carbsG: 30,
  fatG: 10,
  alcoholG: 0,
  kcal: 300,
  roughGuess: false,
};

const runningServers = [];

afterEach(() => {
  for (const server of runningServers.splice(0)) server.close().closeAllConnections();
});

/** Starts a loopback server for the current test. `sendReply(response, body)` answers each request. */
export async function startModelServer(sendReply) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const body = await json(request);
    requests.push({ url: request.url, headers: request.headers, body });
    sendReply(response, body);
  });
  runningServers.push(server);
  await once(server.listen(0, "127.0.0.1"), "listening");
  const baseUrl = `http://127.0.0.1:${server.address().port}/v1`;
  return { requests, settings: { baseUrl, modelName: "test-model", timeoutMs: 60_000 } };
}

export function replyWithContent(content, finishReason = "stop") {
  const choices = [{ index: 0, finish_reason: finishReason, message: { role: "assistant", content } }];
  return response => response.setHeader("Content-Type", "application/json").end(JSON.stringify({ choices }));
}

export function replyWithItems(...items) {
  return replyWithContent(JSON.stringify({ items }));
}
