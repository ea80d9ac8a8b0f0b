import type { FileDownload } from "./download-file";

const TIMEOUT_MS = 60_000;

/** Downloads a file and has the browser save it. */
export async function downloadFile({
  url,
  headers,
  fileName,
  onProgress,
}: FileDownload): Promise<void> {
  const response = await fetch(url, { headers, signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!response.ok || !response.body) throw new Error(`The server answered ${response.status}`);
  const total = Number(response.headers.get("content-length"));
  let received = 0;
  const counting = new TransformStream<Uint8Array>({
    transform(chunk, output) {
      received += chunk.length;
      if (total > 0) onProgress(Math.min(1, received / total));
      output.enqueue(chunk);
    },
  });
  const file = await new Response(response.body.pipeThrough(counting), response).blob();
  const link = Object.assign(document.createElement("a"), {
    href: URL.createObjectURL(file),
    download: fileName,
  });
  link.click();
  URL.revokeObjectURL(link.href);
}
