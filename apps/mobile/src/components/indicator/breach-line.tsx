import type { Indicator } from "@dawnwatch/shared/models/indicator";
import { useState, type ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import Svg, { Circle, G, Line, Polyline } from "react-native-svg";
import { Text } from "@/components/ui/text";
import { useTheme } from "@/contexts/theme";
import { axisTicks } from "@/lib/chart-scale";
import { counted, formatShortDay } from "@/lib/format";
import { ChartLabel } from "./chart-label";

const HEIGHT = 160;
const PLOT = { left: 28, right: 6, top: 10, bottom: HEIGHT - 26 };

type Day = Indicator["breachDaily"][number];

const describe = ({ date, count }: Day): string =>
  `${formatShortDay(date)}: ${counted(count, "breach", "breaches")}`;

export function BreachLine({ days }: { days: Day[] }): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState(-1);
  const ticks = axisTicks(Math.max(...days.map((day) => day.count)));
  const last = days.length - 1;
  const step = (width - PLOT.left - PLOT.right) / last;
  const x = (index: number): number => PLOT.left + index * step;
  const y = (count: number): number =>
    PLOT.bottom - (count / Math.max(...ticks)) * (PLOT.bottom - PLOT.top);
  const touch = ({ nativeEvent }: GestureResponderEvent): void =>
    setTouched(Math.min(last, Math.max(0, Math.round((nativeEvent.locationX - PLOT.left) / step))));
  const touchedDay = days[touched];
  const dateLabels = [
    { index: 0, anchor: "start" },
    { index: Math.round(last / 2), anchor: "middle" },
    { index: last, anchor: "end" },
  ] as const;

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`Breaches per day. ${days.map(describe).join(". ")}`}
        style={styles.chart}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
        onResponderMove={touch}
      >
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            {ticks.map((tick) => (
              <G key={tick}>
                <Line x1={x(0)} x2={x(last)} y1={y(tick)} y2={y(tick)} stroke={colors.line} />
                <ChartLabel x={0} y={y(tick) + 4}>
                  {tick}
                </ChartLabel>
              </G>
            ))}
            {dateLabels.map(
              ({ index, anchor }) =>
                days[index] && (
                  <ChartLabel key={anchor} x={x(index)} y={HEIGHT - 4} textAnchor={anchor}>
                    {formatShortDay(days[index].date)}
                  </ChartLabel>
                ),
            )}
            <Polyline
              points={days.map((day, index) => `${x(index)},${y(day.count)}`).join(" ")}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            {touchedDay && (
              <G>
                <Line
                  x1={x(touched)}
                  x2={x(touched)}
                  y1={PLOT.top}
                  y2={PLOT.bottom}
                  stroke={colors.muted}
                  strokeDasharray="3 3"
                />
                <Circle cx={x(touched)} cy={y(touchedDay.count)} r={5} fill={colors.accent} />
              </G>
            )}
          </Svg>
        )}
      </View>
      <Text variant="caption" color={touchedDay ? "text" : "muted"}>
        {touchedDay ? describe(touchedDay) : "Touch the chart for a day’s count."}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  // Touches land on the frame, so that their position is relative to it.
  chart: { height: HEIGHT, pointerEvents: "box-only" },
});
