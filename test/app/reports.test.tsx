import { File } from "expo-file-system";
import { screen } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { startFakeServer } from "./support/fake-server";
import { createAccount, REPORT } from "./support/fixtures";
import { pressButton, renderSignedInApp, setConnected } from "./support/render-app";

const downloadFileAsync = jest.spyOn(File, "downloadFileAsync");

let server;

beforeEach(async () => {
  server = startFakeServer({ account: createAccount({ plan: "professional" }) });
  await renderSignedInApp(`/report/${REPORT.month}`);
});

test.each([
  ["PDF", "application/pdf"],
  ["PPTX", "application/vnd.openxmlformats-officedocument.presentationml.presentation"],
])("acceptance 10: the %s downloads and the share sheet opens", async (format, mimeType) => {
  await pressButton(`Download ${format}`);

  const [uri, options] = shareAsync.mock.calls[0];
  expect(new File(uri)).toMatchObject({
    exists: true,
    name: `dawnwatch-report-2026-12.${format.toLowerCase()}`,
  });
  expect(options.mimeType).toBe(mimeType);
});

test("the download sends the ID token", async () => {
  await pressButton("Download PDF");

  const [url, , { headers }] = downloadFileAsync.mock.calls[0];
  expect(url).toBe(REPORT.pdfUrl);
  expect(headers).toEqual({ Authorization: `Bearer ${server.calls.at(-1).idToken}` });
});

test("the button shows the download's progress", async () => {
  downloadFileAsync.mockImplementationOnce((_url, _file, { onProgress }) => {
    onProgress({ bytesWritten: 40, totalBytes: 100 });
    return new Promise(() => {});
  });

  await pressButton("Download PDF");

  expect(screen.getByText("PDF 40%")).toBeOnTheScreen();
});

test("a failed download can be retried", async () => {
  downloadFileAsync.mockRejectedValueOnce(new Error("response has status 503"));
  await pressButton("Download PDF");
  expect(screen.getByText("The download failed.")).toBeOnTheScreen();

  await pressButton("Retry");

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test("an offline download says that it needs a connection", async () => {
  downloadFileAsync.mockRejectedValueOnce(new Error("Network request failed"));
  await setConnected(false);

  await pressButton("Download PDF");

  expect(screen.getByText("Downloads need a connection.")).toBeOnTheScreen();
});
