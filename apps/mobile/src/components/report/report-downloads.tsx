import type { Report } from "@dawnwatch/shared/models/report";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { useAction } from "@/hooks/use-action";
import { downloadFile } from "@/lib/download-file";
import { askBackend } from "@/store/actions/requests";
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
  const downloading = useAction();
  const [latest, setLatest] = useState<{ format: Format; progress: number }>();

  function download(format: Format): void {
    void downloading.run(async (dispatch) => {
      const onProgress = (progress: number): void => setLatest({ format, progress });
      onProgress(0);
      const token = await dispatch(askBackend((backend) => backend.idToken()));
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
          const busy = downloading.busy && latest?.format === format;
          const label =
            format.extension.toUpperCase() + (busy ? ` ${Math.round(latest.progress * 100)}%` : "");
          return (
            <Button
              key={format.extension}
              label={label}
              aria-label={`Download ${label}`}
              icon="download"
              look={format.look}
              busy={busy}
              style={styles.button}
              onPress={() => download(format)}
            />
          );
        })}
      </Row>
      {downloading.failure && latest && (
        <Banner
          icon={online ? "warning" : "offline"}
          color="critical"
          text={online ? "The download failed." : "Downloads need a connection."}
          action={{ label: "Retry", onPress: () => download(latest.format) }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: "47%" },
});
