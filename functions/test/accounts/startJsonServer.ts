import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";

/** Starts a loopback server. `handleRequest` returns `[status, body]`. A Buffer is sent unchanged. */
export async function startJsonServer(handleRequest) {
  const requests = [];
  const server = createServer(async (message, response) => {
    const request = { method: message.method, url: message.url, headers: message.headers, body: await text(message) };
    requests.push(request);
    const [status, body = {}] = await handleRequest(request);
    response
      .writeHead(status, { "Content-Type": "application/json", Connection: "close" })
      .end(Buffer.isBuffer(body) ? body : JSON.stringify(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    requests,
    stopServer: () => once(server.close(), "close"),
  };
}
