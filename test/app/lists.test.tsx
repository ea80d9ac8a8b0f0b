import { fireEvent, screen } from "expo-router/testing-library";
import { startFakeServer } from "./support/fake-server";
import { createArticle, createCve } from "./support/fixtures";
import { launchSignedInStore } from "./support/launch-store";
import {
  advanceTime,
  pressButton,
  renderApp,
  renderSignedInApp,
  setConnected,
} from "./support/render-app";

const EXPLOITED_CVE = createCve({ id: "CVE-2027-90002", enisaExploited: true, cvssScore: 5.3 });
const CRITICAL_CVE = createCve({ id: "CVE-2027-90001", cvssScore: 9.8 });

let server;

beforeEach(() => {
  server = startFakeServer({ cves: [EXPLOITED_CVE, CRITICAL_CVE] });
});

const getListedCveIds = () =>
  screen.getAllByText(/^CVE-2027-\d+$/).map((element) => element.props.children.props.text);

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(100);
}

test("pressing a Feed row opens its article", async () => {
  const app = await renderSignedInApp("/feed");

  await pressControl("link", new RegExp(createArticle().title));

  expect(app.getPathname()).toBe("/article/article-1");
});

test("the Feed's filter sheet sends the selected category", async () => {
  await renderSignedInApp("/feed");
  // Native tabs mount every tab, and Vulnerabilities has the same button.
  fireEvent.press(screen.getAllByRole("button", { name: "Filters" })[0]);

  await pressControl("checkbox", "Ransomware");
  await pressButton("Show results");

  expect(server.getCalls("listArticles").at(-1).input.filters).toEqual({
    categories: ["ransomware"],
  });
});

test("offline, the CVE list filters the stored rows", async () => {
  await launchSignedInStore();
  server.reachable = false;
  await renderApp("/vulnerabilities");
  await setConnected(false);

  await pressControl("checkbox", "ENISA");

  expect(getListedCveIds()).toEqual([EXPLOITED_CVE.id]);
});

test("a late response for an earlier filter does not replace the current list", async () => {
  await renderSignedInApp("/vulnerabilities");
  server.handlers.listCves = ({ filters }) =>
    filters.enisa
      ? { items: [EXPLOITED_CVE], nextCursor: null }
      : new Promise((resolve) =>
          setTimeout(resolve, 2000, { items: [CRITICAL_CVE], nextCursor: null }),
        );

  await pressControl("radio", "CVSS");
  await pressControl("checkbox", "ENISA");
  await advanceTime(2500);

  expect(getListedCveIds()).toEqual([EXPLOITED_CVE.id]);
});
