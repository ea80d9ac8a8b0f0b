import type { ListedClauses } from "../clauses";
import type { Topic } from "./topics";

/** The report text for one topic. All of it, the choice of clauses included, is model judgement. */
interface PlaybookEntry {
  /** Follows the event's headline in the highlights. */
  takeaway: string;
  /** For organisations in general; the product has no data on the reader's. */
  likelihood: string;
  /** The business impact of such events. */
  effect: string;
  question: string;
  action: string;
  owner: string;
  deadlineDays: number;
  clauses: ListedClauses;
}

export const PLAYBOOK: Record<Topic, PlaybookEntry> = {
  "Network gateways": {
    takeaway: "The devices that guard the network are themselves a way in.",
    likelihood: "High, if we run it",
    effect:
      "Firewalls, routers and remote-access gateways face the internet and are trusted by everything behind them. An attacker who takes one over is inside the network, and may stay there after it is patched.",
    question:
      "How fast do we patch devices that face the internet, and who checks that nobody got in first?",
    action: "Patch firewalls and gateways, and check them for intrusion",
    owner: "Head of infrastructure",
    deadlineDays: 2,
    clauses: {
      ISO27001: ["A.5.9", "A.8.8", "A.8.20"],
      NIS2: ["Art. 21(2)(e)", "Art. 21(2)(i)"],
      DORA: ["Art. 8(4)", "Art. 9(4)(f)"],
    },
  },
  "Exploited software": {
    takeaway: "Software under attack cannot wait for the normal patch cycle.",
    likelihood: "High, if we run it",
    effect:
      "Once attackers are using a flaw, every unpatched system is a target, whoever owns it. A monthly patch cycle is too slow: the choice is a short, unplanned outage or the risk of a break-in.",
    question:
      "Can we tell within a day whether we run a product that is under attack, and who may order an emergency fix?",
    action: "Patch software that is under attack now, or isolate and watch it",
    owner: "Head of IT",
    deadlineDays: 3,
    clauses: {
      ISO27001: ["A.5.7", "A.8.8", "A.8.16"],
      NIS2: ["Art. 21(2)(b)", "Art. 21(2)(e)"],
      DORA: ["Art. 9(4)(f)", "Art. 10(1)", "Art. 13(1)"],
    },
  },
  Ransomware: {
    takeaway: "How long a business stands still depends on how fast it can restore.",
    likelihood: "Medium",
    effect:
      "Extortion gangs lock systems, steal data, or both. Victims can lose days or weeks of operations, and face recovery costs, notification duties and a decision on payment under pressure.",
    question:
      "How long would it take to restore our most important service, and when did we last prove it?",
    action:
      "Test a restore from offline backups, and rehearse a ransom demand with the executive team",
    owner: "Head of operations",
    deadlineDays: 30,
    clauses: {
      ISO27001: ["A.5.24", "A.5.29", "A.8.7", "A.8.13"],
      NIS2: ["Art. 21(2)(b)", "Art. 21(2)(c)"],
      DORA: ["Art. 11(3)", "Art. 12(2)", "Art. 17(1)"],
    },
  },
  "Break-ins and leaks": {
    takeaway: "A break-in can cost far more than the technical repair.",
    likelihood: "Medium",
    effect:
      "A break-in or leak can start legal deadlines that run in hours. Investigation, notification, claims and lost trust often cost more than the technical repair.",
    question:
      "Would we notice sensitive data leaving, and could we tell regulators and customers in time?",
    action: "Limit bulk access to sensitive data, and rehearse notifying regulators and customers",
    owner: "Data protection officer",
    deadlineDays: 60,
    clauses: {
      ISO27001: ["A.5.26", "A.5.34", "A.8.12"],
      NIS2: ["Art. 21(2)(b)", "Art. 23(1)"],
      DORA: ["Art. 9(3)(c)", "Art. 18(1)", "Art. 19(1)"],
    },
  },
  "Supplier incidents": {
    takeaway: "A supplier’s incident soon becomes its customers’ problem.",
    likelihood: "High",
    effect:
      "A supplier that holds data or has access passes its incidents on to its customers. They answer to their own clients and regulators, and are often the last to learn the facts.",
    question:
      "Which suppliers hold our data or reach our systems, and how soon must they report a breach to us?",
    action:
      "Check what key suppliers can reach, and that their contracts require prompt notice and help",
    owner: "Head of procurement",
    deadlineDays: 60,
    clauses: {
      ISO27001: ["A.5.19", "A.5.20", "A.5.22"],
      NIS2: ["Art. 21(2)(d)", "Art. 21(3)"],
      DORA: ["Art. 28(1)", "Art. 28(3)", "Art. 30(2)(f)"],
    },
  },
  "Software supply chain": {
    takeaway: "Trusted software can carry an attacker inside.",
    likelihood: "Medium",
    effect:
      "Most software is assembled from other people’s components. One poisoned component or update runs with full trust in every organisation that installs it, and can hand over the keys to their systems.",
    question: "Do we know which outside components our software uses, and who approves a new one?",
    action:
      "Vet outside software components before use, and replace any keys that a bad one could have read",
    owner: "Head of engineering",
    deadlineDays: 30,
    clauses: {
      ISO27001: ["A.5.21", "A.8.8", "A.8.25"],
      NIS2: ["Art. 21(2)(d)", "Art. 21(2)(e)", "Art. 21(3)"],
      DORA: ["Art. 9(4)(e)", "Art. 25(1)"],
    },
  },
  "Account theft": {
    takeaway: "One stolen sign-in can be all that an attacker needs.",
    likelihood: "High",
    effect:
      "With a stolen password or session, an attacker signs in as an employee and sets off few alarms. Payment fraud, data theft and ransomware commonly begin this way.",
    question:
      "Which of our accounts could still be opened with a stolen password or a phished code?",
    action:
      "Require phishing-resistant sign-in, administrators first, and brief staff on current lures",
    owner: "Head of security",
    deadlineDays: 90,
    clauses: {
      ISO27001: ["A.5.17", "A.6.3", "A.8.5"],
      NIS2: ["Art. 21(2)(g)", "Art. 21(2)(j)"],
      DORA: ["Art. 9(4)(d)", "Art. 13(6)"],
    },
  },
  "Cloud services": {
    takeaway: "Cloud settings and permissions are the customer’s responsibility.",
    likelihood: "Medium",
    effect:
      "The provider secures a cloud service, but its settings and access rights are the customer’s job. One loose permission or forgotten integration can expose a great deal of data at once.",
    question: "Who reviews the settings and connected apps of our cloud services, and how often?",
    action: "Audit cloud services for public data, excess permissions and unused integrations",
    owner: "Head of IT",
    deadlineDays: 30,
    clauses: {
      ISO27001: ["A.5.18", "A.5.23", "A.8.9"],
      NIS2: ["Art. 21(2)(e)", "Art. 21(2)(i)"],
      DORA: ["Art. 9(3)(d)", "Art. 9(4)(c)"],
    },
  },
  "Denial of service": {
    takeaway: "Online services can be knocked out without any break-in.",
    likelihood: "Medium",
    effect:
      "A flood of traffic takes websites and online services away from customers. Such attacks are cheap to order, and their cost is counted in lost sales and public attention.",
    question:
      "Which of our services would fail under a flood of traffic, and what would an hour of that cost?",
    action: "Confirm traffic filtering for customer-facing services, and test their failover",
    owner: "Head of infrastructure",
    deadlineDays: 60,
    clauses: {
      ISO27001: ["A.8.6", "A.8.14", "A.8.20"],
      NIS2: ["Art. 21(2)(c)", "Art. 21(2)(e)"],
      DORA: ["Art. 7(c)", "Art. 10(1)", "Art. 12(4)"],
    },
  },
  "Industrial systems": {
    takeaway: "An attack on control systems can stop physical operations.",
    likelihood: "Depends on the sector",
    effect:
      "An attack on the systems that run plants, utilities and buildings can stop production or put people at risk. These systems are often old, hard to patch and reachable for remote maintenance.",
    question:
      "Can any of our plant or building controls be reached from the internet or the office network?",
    action:
      "Separate plant and building controls from other networks, and restrict remote access to them",
    owner: "Head of operations",
    deadlineDays: 90,
    clauses: {
      ISO27001: ["A.5.15", "A.8.20", "A.8.22"],
      NIS2: ["Art. 21(2)(e)", "Art. 21(2)(i)"],
      DORA: ["Art. 9(4)(b)"],
    },
  },
  Insiders: {
    takeaway: "Trusted access needs limits and oversight too.",
    likelihood: "Low",
    effect:
      "Employees and contractors already have the access that outsiders must steal. Misuse looks like ordinary work, so it tends to be found late.",
    question: "Who could copy or destroy our critical data alone, and would anyone notice?",
    action: "Cut access rights to what each role needs, and review the logs of privileged accounts",
    owner: "Head of security",
    deadlineDays: 60,
    clauses: {
      ISO27001: ["A.5.18", "A.6.1", "A.8.2", "A.8.15"],
      NIS2: ["Art. 21(2)(i)"],
      DORA: ["Art. 9(4)(c)", "Art. 10(3)"],
    },
  },
  Espionage: {
    takeaway: "State-backed intruders are found only by those who look for them.",
    likelihood: "Depends on the sector",
    effect:
      "State-backed groups want correspondence, plans and know-how, and can stay hidden for months. They also break into ordinary companies to reach their customers and partners.",
    question:
      "What do we hold that a foreign state would want, and when did we last search for a quiet intruder?",
    action:
      "Search our systems for the published traces of state-backed groups, and share findings with peers",
    owner: "Head of security",
    deadlineDays: 30,
    clauses: {
      ISO27001: ["A.5.6", "A.5.7", "A.8.16"],
      NIS2: ["Art. 21(2)(a)", "Art. 21(2)(b)", "Art. 29(1)"],
      DORA: ["Art. 10(3)", "Art. 13(1)", "Art. 45(1)"],
    },
  },
  "Unsupported products": {
    takeaway: "A product that gets no more fixes has to be replaced or isolated.",
    likelihood: "High, if we run it",
    effect:
      "A product that its maker no longer supports gets no fixes, so each new flaw stays open for good. Replacing it in an emergency costs more than replacing it to a plan.",
    question:
      "Which of our systems no longer get security updates, and is their replacement funded?",
    action:
      "List the products that no longer get updates, and set a date to replace or isolate each",
    owner: "Head of IT",
    deadlineDays: 90,
    clauses: {
      ISO27001: ["A.5.9", "A.8.8"],
      NIS2: ["Art. 21(2)(e)", "Art. 21(2)(i)"],
      DORA: ["Art. 8(6)", "Art. 8(7)"],
    },
  },
  "AI tools": {
    takeaway: "AI tools speed up attacks, and need limits on what they can reach.",
    likelihood: "Medium",
    effect:
      "AI assistants and agents act quickly, with whatever access they are given, and can be tricked or go astray. Attackers use the same tools, which leaves defenders less time to react.",
    question: "Which AI tools can reach our data or act in our systems, and who approved them?",
    action: "Set rules for AI tools and agents, limit what they can reach, and vet their vendors",
    owner: "Head of IT",
    deadlineDays: 60,
    clauses: {
      ISO27001: ["A.5.10", "A.5.19", "A.8.12"],
      NIS2: ["Art. 21(2)(d)", "Art. 21(2)(i)"],
      DORA: ["Art. 13(7)", "Art. 28(4)"],
    },
  },
};
