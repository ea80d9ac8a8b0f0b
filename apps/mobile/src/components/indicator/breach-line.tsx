import { formatCount, formatShortDay } from "@dawnwatch/shared/format";
import type { Indicator } from "@dawnwatch/shared/models/indicator";
import { useState, type ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import Svg, { Circle, G, Line, Polyline } from "react-native-svg";
import { Text } from "@/components/ui/text";
import { useTheme } from "@/contexts/theme";
import { axisTicks } from "@/lib/chart-scale";
import { ChartLabel } from "./chart-label";

const HEIGHT = 160;
const PLOT = { left: 28, right: 6, top: 10, bottom: HEIGHT - 26 };

type Day = Indicator["breachDaily"][number];

const describeDay = ({ date, count }: Day): string =>
  `${formatShortDay(date)}: ${formatCount(count, "breach", "breaches")}`;

export function BreachLine({ days }: { days: Day[] }): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState(-1);
  const ticks = axisTicks(Math.max(...days.map((day) => day.count)));
  const lastIndex = days.length - 1;
  const dayWidth = (width - PLOT.left - PLOT.right) / lastIndex;
  const toX = (index: number): number => PLOT.left + index * dayWidth;
  const toY = (count: number): number =>
    PLOT.bottom - (count / Math.max(...ticks)) * (PLOT.bottom - PLOT.top);
  const handleTouch = ({ nativeEvent }: GestureResponderEvent): void =>
    setTouchedIndex(
      Math.min(lastIndex, Math.max(0, Math.round((nativeEvent.locationX - PLOT.left) / dayWidth))),
    );
  const touchedDay = days[touchedIndex];
  const dateLabels = [
    { index: 0, anchor: "start" },
    { index: Math.round(lastIndex / 2), anchor: "middle" },
    { index: lastIndex, anchor: "end" },
  ] as const;

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`Breaches per day. ${days.map(describeDay).join(". ")}`}
        style={styles.chart}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
      >
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            {ticks.map((tick) => (
              <G key={tick}>
                <Line
                  x1={toX(0)}
                  x2={toX(lastIndex)}
                  y1={toY(tick)}
                  y2={toY(tick)}
                  stroke={colors.line}
                />
                <ChartLabel x={0} y={toY(tick) + 4}>
                  {tick}
                </ChartLabel>
              </G>
            ))}
            {dateLabels.map(
              ({ index, anchor }) =>
                days[index] && (
                  <ChartLabel key={anchor} x={toX(index)} y={HEIGHT - 4} textAnchor={anchor}>
                    {formatShortDay(days[index].date)}
                  </ChartLabel>
                ),
            )}
            <Polyline
              points={days.map((day, index) => `${toX(index)},${toY(day.count)}`).join(" ")}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            {touchedDay && (
              <G>
                <Line
                  x1={toX(touchedIndex)}
                  x2={toX(touchedIndex)}
                  y1={PLOT.top}
                  y2={PLOT.bottom}
                  stroke={colors.muted}
                  strokeDasharray="3 3"
                />
                <Circle
                  cx={toX(touchedIndex)}
                  cy={toY(touchedDay.count)}
                  r={5}
                  fill={colors.accent}
                />
              </G>
            )}
          </Svg>
        )}
      </View>
      <Text variant="caption" color={touchedDay ? "text" : "muted"}>
        {touchedDay ? describeDay(touchedDay) : "Touch the chart for a day’s count."}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  // "box-only" makes `locationX` relative to this view instead of an SVG child.
  chart: { height: HEIGHT, pointerEvents: "box-only" },
});
