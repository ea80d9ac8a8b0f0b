import { formatCount } from "@dawnwatch/shared/format";
import type { Indicator } from "@dawnwatch/shared/models/indicator";
import { SECTOR_LABELS, UNKNOWN_SECTOR, type SectorOrUnknown } from "@dawnwatch/shared/vocabulary";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";
import { Column, Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { TOUCH_TARGET } from "@/constants/theme";
import { useTheme } from "@/contexts/theme";
import { axisTicks } from "@/lib/chart-scale";
import { ChartLabel } from "./chart-label";

const BAR_HEIGHT = 22;
/** Percent of the plot width. The margins fit the first tick label and the longest bar's value. */
const [PLOT_START, PLOT_SPAN] = [3, 82];

interface SectorBarsProps {
  bars: Indicator["ransomwareBySector"];
  onOpen(sector: SectorOrUnknown): void;
}

export function SectorBars({ bars, onOpen }: SectorBarsProps): ReactNode {
  const { colors } = useTheme();
  const ticks = axisTicks(Math.max(...bars.map((bar) => bar.count)));
  const toBarWidth = (count: number): number => (PLOT_SPAN * count) / Math.max(...ticks);
  const toX = (count: number): string => `${PLOT_START + toBarWidth(count)}%`;
  return (
    <Column>
      {bars.map(({ sector, count }) => (
        <Touchable
          key={sector}
          aria-label={`${SECTOR_LABELS[sector]}: ${formatCount(count, "incident")}`}
          accessibilityHint="Opens them in the Feed"
          onPress={() => onOpen(sector)}
        >
          <Row wrap style={styles.bar}>
            <Text variant="caption" style={styles.label}>
              {SECTOR_LABELS[sector]}
            </Text>
            <Column aria-hidden style={styles.plot}>
              <Svg width="100%" height={TOUCH_TARGET}>
                {ticks.map((tick) => (
                  <Line
                    key={tick}
                    x1={toX(tick)}
                    x2={toX(tick)}
                    y1={0}
                    y2={TOUCH_TARGET}
                    stroke={colors.line}
                  />
                ))}
                <Rect
                  x={toX(0)}
                  y={(TOUCH_TARGET - BAR_HEIGHT) / 2}
                  width={`${toBarWidth(count)}%`}
                  height={BAR_HEIGHT}
                  rx={5}
                  fill={sector === UNKNOWN_SECTOR ? colors.muted : colors.accent}
                />
                <ChartLabel
                  x={toX(count)}
                  dx={6}
                  y={TOUCH_TARGET / 2 + 5}
                  fontSize={14}
                  fontWeight="700"
                  fill={colors.text}
                >
                  {count}
                </ChartLabel>
              </Svg>
            </Column>
          </Row>
        </Touchable>
      ))}
      <Column aria-hidden style={styles.plot}>
        <Svg width="100%" height={20}>
          {ticks.map((tick) => (
            <ChartLabel key={tick} x={toX(tick)} y={16} textAnchor="middle">
              {tick}
            </ChartLabel>
          ))}
        </Svg>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 0 },
  label: { flex: 1, minWidth: "auto" },
  plot: { width: "62%", marginLeft: "auto" },
});
