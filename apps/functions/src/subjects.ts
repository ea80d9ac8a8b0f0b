import { accounts } from "./accounts/subject";
import { createAdminEndpoint } from "./admin/subject";
import { alerts } from "./alerts/subject";
import { billing } from "./billing/subject";
import { briefings } from "./briefings/subject";
import { indicators } from "./indicators/subject";
import { news } from "./news/subject";
import { newsletter } from "./newsletter/subject";
import { notifications } from "./notifications/subject";
import { reading } from "./reading/subject";
import { reports } from "./reports/subject";
import { search } from "./search/subject";
import { vulnerabilities } from "./vulnerabilities/subject";
import type { CallHandlers, Endpoint, Job, Subject, Worker } from "./platform/subject";

/** Typed by the contract, so a callable without a handler does not compile. */
export const callHandlers: CallHandlers = {
  ...vulnerabilities.calls,
  ...news.calls,
  ...reading.calls,
  ...search.calls,
  ...briefings.calls,
  ...indicators.calls,
  ...reports.calls,
  ...alerts.calls,
  ...notifications.calls,
  ...newsletter.calls,
  ...billing.calls,
  ...accounts.calls,
};

// In the order that data flows.
const subjects: Subject[] = [
  vulnerabilities,
  news,
  reading,
  search,
  briefings,
  indicators,
  reports,
  alerts,
  notifications,
  newsletter,
  billing,
  accounts,
];

export const jobs: Job[] = subjects.flatMap((subject) => subject.jobs ?? []);
export const workers: Worker[] = subjects.flatMap((subject) => subject.workers ?? []);
export const endpoints: Endpoint[] = [
  ...subjects.flatMap((subject) => subject.endpoints ?? []),
  createAdminEndpoint(jobs),
];
