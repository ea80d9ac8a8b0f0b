import { contract } from "@dawnwatch/shared/contract";
import {
  ALERT,
  ALERT_MATCH,
  createAccount,
  createArticle,
  createBriefing,
  createCve,
  INDICATOR,
  REPORT,
} from "./fixtures";

export class CallableError extends Error {
  constructor(status, details) {
    super(status);
    this.status = status;
    this.details = details;
  }
}

const HTTP_STATUSES = {
  UNAUTHENTICATED: 401,
  PERMISSION_DENIED: 403,
  NOT_FOUND: 404,
  ALREADY_EXISTS: 409,
};

/**
 * Replaces `fetch` with the wire protocols of Firebase Auth, callables and Firestore, so that the
 * real Firebase SDK runs. Requests and responses are validated against the contract.
 */
export function startFakeServer(overrides = {}) {
  const server = {
    reachable: true,
    account: createAccount(),
    briefing: createBriefing(),
    articles: [createArticle()],
    cves: [createCve()],
    pushes: [],
    /** Per-callable overrides of the default handlers. */
    handlers: {},
    calls: [],
    firestoreWrites: [],
    getCalls: (name) => server.calls.filter((call) => call.name === name),
    ...overrides,
  };

  globalThis.fetch = async (url, { body, headers } = {}) => {
    if (!server.reachable) throw new TypeError("Network request failed");
    const endpoint = url.split("?")[0].split("/").at(-1);
    if (endpoint in contract)
      return handleCallable(server, endpoint, JSON.parse(body).data, headers);
    return createJsonResponse(200, handleRestEndpoint(server, endpoint, body));
  };
  return server;
}

function createJsonResponse(status, body) {
  return { status, ok: status === 200, json: async () => body };
}

async function handleCallable(server, name, input, headers) {
  const idToken = headers.Authorization?.replace("Bearer ", "");
  server.calls.push({ name, input, idToken });
  const handler = server.handlers[name] ?? createDefaultHandlers(server, idToken)[name];
  try {
    if (contract[name].needsSession && !idToken) throw new CallableError("UNAUTHENTICATED");
    const output = await handler(contract[name].input.parse(input));
    return createJsonResponse(200, { result: contract[name].output.parse(output) });
  } catch (error) {
    if (!(error instanceof CallableError)) console.error(`Fake ${name} failed:`, error);
    const { status, details } = error;
    return createJsonResponse(HTTP_STATUSES[status] ?? 500, { error: { status, details } });
  }
}

function createDefaultHandlers(server, idToken) {
  const plan = idToken ? server.account.plan : "free";
  const articles = server.articles.filter((article) => plan !== "free" || article.isBlog);
  const cves = plan === "free" ? [] : server.cves;
  const toPage = (items) => ({ items: items.slice(0, 30), nextCursor: null });
  const findById = (items, id) => {
    const item = items.find((candidate) => candidate.id === id);
    if (!item) throw new CallableError("NOT_FOUND", { message: "Not found" });
    return item;
  };
  const { briefing } = server;
  return {
    requestPasscode: () => ({ challengeId: "challenge-1" }),
    verifyPasscode: () => ({ token: "custom-token" }),
    getAccount: () => server.account,
    getBriefing: () =>
      plan === "free"
        ? { ...briefing, items: briefing.items.slice(0, 2), lockedCount: 3 }
        : briefing,
    listBriefings: () => toPage([briefing]),
    listArticles: () => toPage(articles),
    getArticle: ({ id }) => findById(articles, id),
    listCves: () => toPage(cves),
    listNewlyExploited: () => ({ items: cves.filter((cve) => cve.kev) }),
    getCve: ({ id }) => findById(cves, id),
    getIndicators: () => INDICATOR,
    search: () => ({ ...toPage(articles), windowDays: 90 }),
    listAlerts: () => ({ items: [ALERT], limit: 10 }),
    createAlert: (draft) => ({ ...ALERT, ...draft }),
    listAlertMatches: () => toPage([ALERT_MATCH]),
    listForYou: () => ({ items: [] }),
    suggestCompanies: () => ({ items: [] }),
    listReports: () => toPage([REPORT]),
    getReport: () => REPORT,
    registerDevice: () => ({}),
    unregisterDevice: () => ({}),
    syncContent: () => createSyncPage({ articles, cves, plan, complete: true }),
  };
}

export function createSyncPage(fields) {
  return {
    articles: [],
    cves: [],
    removals: [],
    nextCursor: null,
    syncedAt: new Date().toISOString(),
    complete: false,
    plan: "premium",
    ...fields,
  };
}

function handleRestEndpoint(server, endpoint, body) {
  const idToken = createIdToken(server.account.id);
  switch (endpoint) {
    case "accounts:signInWithCustomToken":
      return { idToken, refreshToken: "r".repeat(2500), expiresIn: "3600" };
    case "accounts:lookup":
      return { users: [{ localId: server.account.id, email: server.account.email }] };
    case "token":
      return { access_token: idToken, refresh_token: "r".repeat(2500), expires_in: "3600" };
    case "documents:commit":
      server.firestoreWrites.push(...JSON.parse(body).writes);
      return {};
    case "push":
      return [...server.pushes];
    default:
      throw new Error(`The fake server has no endpoint ${endpoint}`);
  }
}

/** Returns an unsigned JWT issued at the current time. */
function createIdToken(userId) {
  const issuedAt = Math.floor(Date.now() / 1000);
  const claims = { sub: userId, iat: issuedAt, exp: issuedAt + 3600 };
  return `e30.${Buffer.from(JSON.stringify(claims)).toString("base64url")}.`;
}

export function decodeIdToken(idToken) {
  return JSON.parse(Buffer.from(idToken.split(".")[1], "base64url").toString());
}
