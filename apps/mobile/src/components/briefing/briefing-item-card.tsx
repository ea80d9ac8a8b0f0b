import { appPaths, getLinkedPath } from "@dawnwatch/shared/app-paths";
import type { BriefingItem } from "@dawnwatch/shared/models/briefing";
import { SECTOR_LABELS } from "@dawnwatch/shared/vocabulary";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { TopicBadges } from "@/components/article/topic-badges";
import { flagBadges } from "@/components/cve/cve-flags";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon/icon";
import { Column, Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { SPACE } from "@/constants/theme";
import { useContentNow } from "@/contexts/clock";
import { useTheme } from "@/contexts/theme";
import { formatAge, joinMetadata } from "@/lib/format";
import { openWebPage } from "@/lib/links";
import { useAppSelector } from "@/store/hooks";
import { selectEntitlements } from "@/store/slices/session";

const NO_BREAK_SPACE = "\u00a0";

/** Navigates with `router` instead of `Link`, because the launch preview renders it too. */
export function BriefingItemCard({ item }: { item: BriefingItem }): ReactNode {
  const { fullFeed, vulnerabilities } = useAppSelector(selectEntitlements);
  const now = useContentNow();
  const { cveId } = item;
  const href = fullFeed || item.isBlog ? getLinkedPath(item) : "/paywall";
  const otherSourceCount = item.sourceCount - 1;
  const sources =
    otherSourceCount > 0 ? `${item.sourceName} +${otherSourceCount}` : item.sourceName;
  const age = formatAge(item.publishedAt, now).replaceAll(" ", NO_BREAK_SPACE);
  return (
    <Card role="article" style={styles.card}>
      {href ? (
        <Touchable onPress={() => router.push(href)}>
          <ItemText item={item} />
        </Touchable>
      ) : (
        <ItemText item={item} />
      )}
      <Row wrap style={styles.footer}>
        <Touchable
          accessibilityHint="Opens the original source"
          onPress={() => openWebPage(item.sourceUrl)}
          style={[styles.footerLink, styles.sourceLink]}
        >
          <Icon name="external" size={13} color="muted" />
          <Text variant="caption" color="muted" style={styles.credit}>
            {joinMetadata(sources, age)}
          </Text>
        </Touchable>
        {!!cveId && (
          <Touchable
            onPress={() => router.push(vulnerabilities ? appPaths.cve(cveId) : "/paywall")}
            style={styles.footerLink}
          >
            <Text variant="caption" color="accent">
              {cveId}
            </Text>
            <Icon name="forward" size={14} color="accent" />
          </Touchable>
        )}
      </Row>
    </Card>
  );
}

function ItemText({ item }: { item: BriefingItem }): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap="sm">
      <Row wrap gap="xs">
        <Text variant="label" color="accent" style={styles.order}>
          {item.order}
        </Text>
        <TopicBadges of={item} />
        {flagBadges(item)}
        {item.sector && <Badge label={SECTOR_LABELS[item.sector]} />}
      </Row>
      <Text variant="headline">{item.headline}</Text>
      {!!item.text && <Text color="muted">{item.text}</Text>}
      {!!item.takeaway && (
        <Column style={[styles.takeaway, { borderColor: colors.accent }]}>
          <Text>{item.takeaway}</Text>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACE.sm, gap: 0 },
  order: { marginRight: SPACE.xs },
  takeaway: { borderLeftWidth: 2, paddingLeft: SPACE.md },
  footer: { marginTop: SPACE.xs, rowGap: 0, columnGap: SPACE.lg },
  footerLink: { flexDirection: "row", alignItems: "center", gap: 6, maxWidth: "100%" },
  sourceLink: { flexGrow: 1, flexBasis: "50%", justifyContent: "flex-start" },
  credit: { flexShrink: 1 },
});
