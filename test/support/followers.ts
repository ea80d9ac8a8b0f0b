import { addArticle } from "./articles";
import { addCves } from "./cves";

/** `draft` is a company's name, or the fields in which the alert differs from a pushed company. */
export function follow(backend, user, draft) {
  const fields = typeof draft === "string" ? { value: draft } : draft;
  return backend.call("createAlert", { type: "company", push: true, ...fields }, user);
}

/** A reader with one phone, whose token is their id, and with their `alerts`. */
export async function addFollower(backend, drafts, { plan = "premium", ...fields } = {}) {
  const user = await backend.addUser(plan, fields);
  await backend.call("registerDevice", { token: user.id, platform: "ios" }, user);
  const alerts = [];
  for (const draft of drafts) alerts.push(await follow(backend, user, draft));
  return { ...user, alerts };
}

export async function matchesOf(backend, reader, alert = reader.alerts[0]) {
  return (await backend.call("listAlertMatches", { alertId: alert.id }, reader)).items;
}

/** Ingests an article, as a story of its own unless told otherwise, and runs all that follows. */
export async function publish(backend, title, fields) {
  const article = await addArticle(backend, { title, storyId: null, ...fields });
  await backend.runTasks();
  return article;
}

/** Ingests CVEs as one batch, a second after whatever came before, and runs all that follows. */
export async function publishCves(backend, ...specs) {
  backend.advance(1000);
  await addCves(backend, specs);
  await backend.runTasks();
}

/** Runs a job and the tasks that it queues. */
export async function runToEnd(backend, job) {
  const outcome = await backend.runJob(job);
  if (outcome.status === "failed") throw new Error(outcome.error);
  await backend.runTasks();
  return outcome.counts;
}

export function changeUser({ ctx }, user, fields) {
  return ctx.db.doc(`users/${user.id}`).update(fields);
}
