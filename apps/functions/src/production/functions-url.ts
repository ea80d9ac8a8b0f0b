import { FUNCTIONS_REGION } from "@dawnwatch/shared/region";

export function deployedFunctionsUrl(projectId: string): string {
  return `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`;
}
