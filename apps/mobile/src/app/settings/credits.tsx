import type { ReactNode } from "react";
import { Screen } from "@/components/ui/screen/screen";
import { Group, Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { WebLinkRow } from "@/components/ui/web-link-row";

const PROVIDERS = [
  {
    title: "National Vulnerability Database",
    detail: "This product uses data from the NVD API but is not endorsed or certified by the NVD.",
    url: "https://nvd.nist.gov",
  },
  {
    title: "CVE Program",
    detail: "CVE records are copyright The MITRE Corporation, used under the CVE Program’s terms.",
    url: "https://www.cve.org/Legal/TermsOfUse",
  },
  {
    title: "CISA",
    detail: "The Known Exploited Vulnerabilities catalog, in the public domain.",
    url: "https://www.cisa.gov/known-exploited-vulnerabilities-catalog",
  },
  {
    title: "ENISA",
    detail: "The European Vulnerability Database, by the EU Agency for Cybersecurity.",
    url: "https://euvd.enisa.europa.eu",
  },
  {
    title: "EPSS",
    detail: "The Exploit Prediction Scoring System, by FIRST and Empirical Security.",
    url: "https://www.first.org/epss",
  },
];

export default function CreditsRoute(): ReactNode {
  return (
    <Screen title="Data credits">
      <Group title="Vulnerabilities">
        {PROVIDERS.map((provider) => (
          <WebLinkRow key={provider.url} {...provider} />
        ))}
      </Group>
      <Section title="News">
        <Text>
          Headlines and summaries come from each publisher’s own feed and remain theirs. Every
          article names its source and links to it. Categories and severities are assigned by
          Dawnwatch’s rules, and can be wrong.
        </Text>
      </Section>
    </Screen>
  );
}
