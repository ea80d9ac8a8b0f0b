import { z } from "zod";
import { ALERT_VALUE_LENGTH } from "../limits";
import { Preferences, Timezone } from "../models/account";
import { Alert, AlertDraft, AlertMatch } from "../models/alert";
import { Cursor, DocumentId, Email, pageOf } from "../models/common";
import { forAnyone, forPlansWith, forSignedIn, Nothing } from "./access";

const forFollowers = forPlansWith("alerts");
const DeviceToken = z.string().min(1).max(4096);

export const alertCalls = {
  listAlerts: {
    ...forFollowers,
    input: Nothing,
    output: z.object({ items: z.array(Alert), limit: z.int() }),
  },
  createAlert: { ...forFollowers, input: AlertDraft, output: Alert },
  updateAlert: {
    ...forFollowers,
    input: AlertDraft.partial().extend({ id: DocumentId }),
    output: Alert,
  },
  deleteAlert: { ...forFollowers, input: z.object({ id: DocumentId }), output: Nothing },
  listAlertMatches: {
    ...forFollowers,
    input: z.object({ alertId: DocumentId, cursor: Cursor }),
    output: pageOf(AlertMatch),
  },
  /** The last day's matches, each item once, exploited first. */
  listForYou: { ...forFollowers, input: Nothing, output: z.object({ items: z.array(AlertMatch) }) },
  suggestCompanies: {
    ...forFollowers,
    input: z.object({ prefix: z.string().max(ALERT_VALUE_LENGTH.max) }),
    output: z.object({ items: z.array(z.string()) }),
  },
  registerDevice: {
    ...forSignedIn,
    input: z.object({
      token: DeviceToken,
      platform: z.string().trim().toLowerCase().min(1).max(20),
    }),
    output: Nothing,
  },
  /** Holding the token is the proof, so that it also works once the session has died. */
  unregisterDevice: { ...forAnyone, input: z.object({ token: DeviceToken }), output: Nothing },
  /** For signed-out readers, who then confirm by mail. An account sets `newsletterOptIn`. */
  subscribeNewsletter: {
    ...forAnyone,
    input: z.object({
      email: Email,
      timezone: Timezone.nullish(),
      briefingHour: Preferences.shape.briefingHour.nullish(),
    }),
    output: Nothing,
  },
};
