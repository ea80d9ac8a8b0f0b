import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface FileDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
  /** From 0 to 1. */
  onProgress(fraction: number): void;
}

/** Downloads a file and offers it in the share sheet. */
export async function downloadFile({
  url,
  headers,
  fileName,
  mimeType,
  onProgress,
}: FileDownload): Promise<void> {
  const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), {
    headers,
    idempotent: true,
    onProgress: ({ bytesWritten, totalBytes }) =>
      onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
  });
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
