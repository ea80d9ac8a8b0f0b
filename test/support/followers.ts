import { addArticle } from "./articles";
import { addCves } from "./cves";

/** `draft` is a company name, or the fields that differ from a company alert with push on. */
export function createAlert(backend, user, draft) {
  const fields = typeof draft === "string" ? { value: draft } : draft;
  return backend.call("createAlert", { type: "company", push: true, ...fields }, user);
}

export function registerDevice(backend, user, token) {
  return backend.call("registerDevice", { token, platform: "ios" }, user);
}

/** Adds a user with `alerts` and one device, whose token is the user's id. */
export async function addFollower(backend, drafts, { plan = "premium", ...fields } = {}) {
  const user = await backend.addUser(plan, fields);
  await registerDevice(backend, user, user.id);
  const alerts = [];
  for (const draft of drafts) alerts.push(await createAlert(backend, user, draft));
  return { ...user, alerts };
}

export function updateUser({ ctx }, user, fields) {
  return ctx.db.doc(`users/${user.id}`).update(fields);
}

export async function listAlerts(backend, user) {
  return (await backend.call("listAlerts", {}, user)).items;
}

export async function listMatches(backend, user, alert = user.alerts[0]) {
  return (await backend.call("listAlertMatches", { alertId: alert.id }, user)).items;
}

/** Ingests an article, by default as a story of its own, and runs the queued tasks. */
export async function publishArticle(backend, title, fields) {
  const article = await addArticle(backend, { title, storyId: null, ...fields });
  await backend.runTasks();
  return article;
}

/** The `addCves` spec of an Acme CVE. Number 1 has the id CVE-2027-90001. */
export function buildCve(number, fields) {
  return { id: `CVE-2027-${90000 + number}`, vendor: "Acme", ...fields };
}

/** Advances the clock by one second, ingests `specs` as one batch, and runs the queued tasks. */
export async function publishCves(backend, ...specs) {
  backend.advance(1000);
  await addCves(backend, specs);
  await backend.runTasks();
}

/** Returns the job's counts. Throws if the job fails. */
export async function runJobAndTasks(backend, jobName) {
  const outcome = await backend.runJob(jobName);
  if (outcome.status === "failed") throw new Error(outcome.error);
  await backend.runTasks();
  return outcome.counts;
}
