import { notificationAsync } from "expo-haptics";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { openBrowserAsync } from "expo-web-browser";
import { Dimensions, Share } from "react-native";
import { startFakeServer } from "./support/fake-server";
import { APP_URL, createArticle } from "./support/fixtures";
import { pressButton, renderSignedInApp } from "./support/render-app";

const ARTICLE = createArticle();
const LONG_BODY_HTML = "<p>One of many paragraphs.</p>".repeat(100);

let app;
let server;

beforeEach(async () => {
  server = startFakeServer();
  app = await renderSignedInApp(`/article/${ARTICLE.id}`);
});

const getWebView = () => screen.getByLabelText("Article text");

function tapBodyLink(url) {
  let shouldLoad;
  act(() => {
    shouldLoad = getWebView().props.onShouldStartLoadWithRequest({ url });
  });
  return shouldLoad;
}

test("the body renders in a WebView with JavaScript disabled", () => {
  expect(getWebView().props).toMatchObject({
    javaScriptEnabled: false,
    source: { html: expect.stringContaining(ARTICLE.bodyHtml) },
  });
});

test("an https link opens in the in-app browser instead of the WebView", () => {
  expect(tapBodyLink("https://vendor.example.test/advisory")).toBe(false);
  expect(openBrowserAsync).toHaveBeenCalledWith("https://vendor.example.test/advisory");
});

test.each(["javascript:alert(1)", "file:///data/session", "tel:5550100"])(
  "the link %s is ignored",
  (url) => {
    expect(tapBodyLink(url)).toBe(false);
    expect(openBrowserAsync).not.toHaveBeenCalled();
  },
);

test("a CVE link opens the CVE screen", async () => {
  tapBodyLink(`${APP_URL}/cve/CVE-2027-90001`);

  expect(await screen.findByText("Acme · Router")).toBeOnTheScreen();
  expect(app.getPathname()).toBe("/cve/CVE-2027-90001");
});

test("the WebView grows to its content height on scroll", () => {
  fireEvent.scroll(getWebView(), { nativeEvent: { contentSize: { height: 5000 } } });

  expect(getWebView().props.containerStyle).toMatchObject({ height: 5000 });
});

describe("a long body", () => {
  const contentSize = { height: 8000 };
  const window = Dimensions.get("window");

  beforeEach(async () => {
    server.articles = [createArticle({ id: "long-article", bodyHtml: LONG_BODY_HTML })];
    await renderSignedInApp("/article/long-article");
  });

  afterEach(() => act(async () => Dimensions.set({ window })));

  test("receives swipes only until it has reported its height", () => {
    expect(getWebView().props.nestedScrollEnabled).toBe(true);

    fireEvent.scroll(getWebView(), { nativeEvent: { contentSize } });

    expect(getWebView().props).toMatchObject({
      nestedScrollEnabled: false,
      containerStyle: contentSize,
    });
  });

  test("ignores a scroll event from before the page has loaded", () => {
    const { containerStyle } = getWebView().props;

    fireEvent.scroll(getWebView(), { nativeEvent: { contentSize: { height: 0 } } });

    expect(getWebView().props).toMatchObject({ nestedScrollEnabled: true, containerStyle });
  });

  test("is measured again after the font scale changes", () => {
    fireEvent.scroll(getWebView(), { nativeEvent: { contentSize } });

    act(() => Dimensions.set({ window: { ...window, fontScale: window.fontScale / 2 } }));

    expect(getWebView().props.nestedScrollEnabled).toBe(true);
  });
});

test("acceptance 11: Open original source opens the in-app browser", async () => {
  await pressButton("Open original source");

  expect(openBrowserAsync).toHaveBeenCalledWith(ARTICLE.sourceUrl);
});

test("Save gives haptic feedback", async () => {
  await pressButton("Save");

  expect(screen.getByRole("button", { name: "Remove from saved" })).toBeOnTheScreen();
  expect(notificationAsync).toHaveBeenCalledWith("success");
});

test("Share passes the source URL to the system share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await pressButton("Share");

  const [{ message, url }] = share.mock.calls[0];
  expect(url ?? message).toContain(ARTICLE.sourceUrl);
});
