import { FUNCTIONS_REGION } from "@dawnwatch/shared/region";
import { deployedFunctionsUrl } from "../src/production/functions-url";

/** The server that the command talks to. */
export interface Target {
  projectId: string;
  apiKey: string;
  functionsUrl: string;
  authEmulatorUrl?: string;
}

/** What `npm run dev` starts. */
const LOCAL: Target = {
  projectId: "demo-dawnwatch",
  apiKey: "demo",
  functionsUrl: `http://127.0.0.1:5001/demo-dawnwatch/${FUNCTIONS_REGION}`,
  authEmulatorUrl: "http://127.0.0.1:9099",
};

export function chooseTarget(variables: Record<string, string | undefined>): Target {
  const { DAWNWATCH_FIREBASE_PROJECT_ID: projectId, DAWNWATCH_FIREBASE_API_KEY: apiKey } =
    variables;
  if (!projectId && !apiKey) return LOCAL;
  if (!projectId || !apiKey)
    throw new Error(
      "A deployed project needs both DAWNWATCH_FIREBASE_PROJECT_ID and DAWNWATCH_FIREBASE_API_KEY",
    );
  return { projectId, apiKey, functionsUrl: deployedFunctionsUrl(projectId) };
}
