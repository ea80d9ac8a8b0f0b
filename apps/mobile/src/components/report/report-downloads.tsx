import type { Report } from "@dawnwatch/shared/models/report";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { useAction } from "@/hooks/use-action";
import { downloadFile } from "@/lib/download-file";
import { requestBackend } from "@/store/actions/requests";
import { useAppSelector } from "@/store/hooks";

const FORMATS = [
  { extension: "pdf", look: "primary", mimeType: "application/pdf" },
  {
    extension: "pptx",
    look: "secondary",
    mimeType: "application/vnd.openxmlformats-officedocument.presentationml.presentation",
  },
] as const;

type Format = (typeof FORMATS)[number];

export function ReportDownloads({ report }: { report: Report }): ReactNode {
  const online = useAppSelector((state) => state.view.online);
  const downloadAction = useAction();
  const [lastDownload, setLastDownload] = useState<{ format: Format; progress: number }>();

  function downloadReport(format: Format): void {
    void downloadAction.run(async (dispatch) => {
      const onProgress = (progress: number): void => setLastDownload({ format, progress });
      onProgress(0);
      const token = await dispatch(requestBackend((backend) => backend.idToken()));
      await downloadFile({
        url: report[`${format.extension}Url`],
        headers: { Authorization: `Bearer ${token}` },
        fileName: `dawnwatch-report-${report.month}.${format.extension}`,
        mimeType: format.mimeType,
        onProgress,
      });
    });
  }

  return (
    <>
      <Row wrap gap="md">
        {FORMATS.map((format) => {
          const busy = downloadAction.busy && lastDownload?.format === format;
          const label =
            format.extension.toUpperCase() +
            (busy ? ` ${Math.round(lastDownload.progress * 100)}%` : "");
          return (
            <Button
              key={format.extension}
              label={label}
              aria-label={`Download ${label}`}
              icon="download"
              look={format.look}
              busy={busy}
              style={styles.button}
              onPress={() => downloadReport(format)}
            />
          );
        })}
      </Row>
      {downloadAction.failure && lastDownload && (
        <Banner
          icon={online ? "warning" : "offline"}
          color="critical"
          text={online ? "The download failed." : "Downloads need a connection."}
          action={{ label: "Retry", onPress: () => downloadReport(lastDownload.format) }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: "47%" },
});
