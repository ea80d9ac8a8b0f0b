import type { Context } from "../platform/context";

export const FILES_ENDPOINT = "reportFiles";

export const FILE_FORMATS = ["pdf", "pptx"] as const;
export type FileFormat = (typeof FILE_FORMATS)[number];

export function getFileUrl(ctx: Context, month: string, format: FileFormat): string {
  return `${ctx.config.functionsUrl}/${FILES_ENDPOINT}/${month}.${format}`;
}
