import { subscribe } from "node:diagnostics_channel";
import type { ServerResponse } from "node:http";

/**
 * In single-process mode the emulator sends the function's name over IPC, then the request over
 * HTTP. On a reused socket the request can arrive first and run the previous function. A new
 * connection takes one more event loop iteration, so the name is always handled before it.
 */
export function disableKeepAlive(): void {
  subscribe("http.server.request.start", (message) => {
    (message as { response: ServerResponse }).response.setHeader("connection", "close");
  });
}
