import "../../support/seed-properties";
import { resetDevice } from "./device";

jest.mock("@react-native-async-storage/async-storage", () => ({
  __esModule: true,
  default: jest.requireActual("./async-storage").asyncStorage,
}));
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock.js"),
);
jest.mock("expo-secure-store", () => jest.requireActual("./secure-store"));
jest.mock("expo-constants", () => {
  const firebase = { projectId: "test-project", apiKey: "test-key" };
  const release = { firebase, appUrl: jest.requireActual("./fixtures").APP_URL };
  return {
    ...jest.requireActual("expo-constants"),
    __esModule: true,
    default: { expoConfig: { scheme: "dawnwatch", extra: { release } } },
  };
});
jest.mock("expo-haptics");
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-splash-screen", () => ({ hide: jest.fn() }));
jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }));
jest.mock("expo-localization", () => ({ getCalendars: () => [{ timeZone: "UTC" }] }));
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
jest.mock("react-native-reanimated", () => jest.requireActual("./reanimated"));
// expo-router's testing library replaces the mock above with this module.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("./reanimated"));
jest.mock("expo-router/build/link/preview/native", () => ({
  ...jest.requireActual("expo-router/build/link/preview/native"),
  NativeLinkPreview: "View",
}));
// FlashList renders no rows until it has measured a non-zero size.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measure = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: measure(900),
    measureFirstChildLayout: measure(900),
    measureItemLayout: measure(100),
  };
});

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({
    now: new Date("2027-01-07T12:00:00Z"),
    doNotFake: ["nextTick", "queueMicrotask"],
  });
  resetDevice();
});
