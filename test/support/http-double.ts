import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

/**
 * A loopback HTTP server that records requests. `createResponse` returns `[statusCode, jsonBody]`, or undefined to
 * leave the request unanswered.
 */
export async function startHttpDouble(createResponse) {
  const requests = [];
  const server = createServer(async (incomingMessage, response) => {
    const { method, url, headers } = incomingMessage;
    const content = await buffer(incomingMessage).catch(() => undefined);
    if (!content) return;
    const request = {
      method,
      url,
      headers,
      body: String(headers['content-encoding'] === 'gzip' ? gunzipSync(content) : content),
    };
    requests.push(request);
    const [statusCode, body] = (await createResponse(request)) ?? [];
    if (statusCode) response.writeHead(statusCode, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    close: () => server.close().closeAllConnections(),
  };
}
