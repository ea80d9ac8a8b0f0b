import { readFile } from "node:fs/promises";
import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { readToken, saveToken } from "./saved-token";
import { signIn } from "./sign-in";
import { chooseTarget } from "./target";

const USAGE = `Usage: npm run admin -- METHOD PATH [JSON | @FILE] [--email ADDRESS]

  npm run admin -- GET /openapi.json
  npm run admin -- PATCH /settings '{"epssThreshold": 0.2}'
  npm run admin -- POST /articles @post.json

It signs in by passcode when it has to, and keeps the session for an hour. --email signs in afresh.
It talks to \`npm run dev\`, unless DAWNWATCH_FIREBASE_PROJECT_ID and DAWNWATCH_FIREBASE_API_KEY
name a deployed project.`;

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { email: { type: "string" }, help: { type: "boolean", short: "h" } },
  });
  if (values.help) return console.log(USAGE);
  const [method = "", path, json, ...extra] = positionals;
  if (!/^(get|post|put|patch|delete)$/i.test(method) || !path || extra.length > 0)
    throw new Error(USAGE);
  if (json !== undefined && method.toUpperCase() === "GET")
    throw new Error("A GET request takes no body. Put its parameters in PATH, after a ?.");

  const target = chooseTarget(process.env);
  // npm runs scripts from the project's root, and keeps the caller's directory in INIT_CWD.
  const body = json?.startsWith("@")
    ? await readFile(resolve(process.env.INIT_CWD ?? "", json.slice(1)))
    : json;
  const sendRequest = (): Promise<Response> =>
    fetch(`${target.functionsUrl}/admin/${path.replace(/^\//, "")}`, {
      method: method.toUpperCase(),
      // As application/json, a typo would get Cloud Functions' bare 400 and not the API's account of it.
      headers: { authorization: `Bearer ${readToken(target)}`, "content-type": "text/plain" },
      body,
    }).catch((error: Error) => {
      throw new Error(`No response from ${target.functionsUrl}: ${String(error.cause ?? error)}`);
    });

  let response = values.email ? undefined : await sendRequest();
  if (!response || response.status === 401) {
    saveToken(target, await signIn(target, values.email));
    response = await sendRequest();
  }
  const reply = response.headers.get("content-type")?.includes("json")
    ? JSON.stringify(await response.json(), null, 2)
    : await response.text();
  if (!response.ok) throw new Error(`${response.status} ${response.statusText}\n${reply}`);
  console.log(reply);
}

await main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
