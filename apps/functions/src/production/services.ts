import { DEFAULT_FEEDS } from "../news/default-feeds";
import { cloudTasks } from "../platform/cloud-tasks";
import type { Services } from "../platform/services";
import { smtpMail } from "../platform/smtp-mail";
import { VULNERABILITY_PROVIDERS } from "../vulnerabilities/provider-addresses";
import type { Environment } from "./environment";
import { deployedFunctionsUrl } from "./functions-url";

/** There is no `purchaseCheck` or `pushSender`: they come with a store and a push service. */
export function productionServices(env: Environment): Services {
  const app = new URL(env.APP_URL);
  return {
    config: {
      functionsUrl: deployedFunctionsUrl(env.GCLOUD_PROJECT),
      appUrl: env.APP_URL,
      signingKey: env.SIGNING_KEY,
      passkeyDomain: app.hostname,
      passkeyOrigins: [app.origin, ...env.PASSKEY_ORIGINS],
    },
    providers: {
      ...VULNERABILITY_PROVIDERS,
      defaultFeeds: DEFAULT_FEEDS,
      nvdApiKey: env.NVD_API_KEY,
    },
    mail: smtpMail({ url: env.SMTP_URL, from: env.MAIL_FROM }),
    tasks: cloudTasks,
    contentNow: () => new Date(),
  };
}
