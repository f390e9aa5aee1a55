import { format } from "date-fns/format";
import { Fragment, type ReactNode, useState } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Polyline, Rect, Text as SvgText } from "react-native-svg";

import { fonts, usePalette } from "@/shared/theme/theme";

import type { ScoreHistory } from "../../domain/scoreHistory";

const HEIGHT = 196;
const PLOT = { left: 30, top: 22, bottom: HEIGHT - 42 };
const FONT_SIZE = 12;

interface HistoryChartProps {
  history: ScoreHistory;
  selectedReportId: string;
  /** The chart's text equivalent. */
  label: string;
}

export function HistoryChart({ history, selectedReportId, label }: HistoryChartProps): ReactNode {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const { points, min, max, ticks } = history;
  const columnWidth = (width - PLOT.left) / points.length;
  const getX = (index: number): number => PLOT.left + (index + 0.5) * columnWidth;
  const getY = (value: number): number =>
    PLOT.bottom - ((value - min) / (max - min)) * (PLOT.bottom - PLOT.top);
  const axisText = { fontFamily: fonts.regular, fontSize: FONT_SIZE, fill: palette.textMuted };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {points.map(({ report, bandRanges }, index) =>
            bandRanges.map((range) => (
              <Rect
                key={`${report.id}-${range.min}`}
                x={Math.floor(getX(index - 0.5))}
                y={getY(range.max) + 1}
                width={Math.ceil(columnWidth) + 1}
                height={getY(range.min) - getY(range.max) - 1}
                fill={palette[`${range.band}Surface`]}
              />
            )),
          )}
          {ticks.map((tick) => (
            <SvgText key={tick} x={0} y={getY(tick) + FONT_SIZE / 3} {...axisText}>
              {tick}
            </SvgText>
          ))}
          <Polyline
            points={points.map(({ value }, index) => `${getX(index)},${getY(value)}`).join(" ")}
            fill="none"
            stroke={palette.accent}
            strokeWidth={3}
          />
          {points.map(({ report, value }, index) => (
            <Fragment key={report.id}>
              <Circle
                cx={getX(index)}
                cy={getY(value)}
                r={5}
                fill={report.id === selectedReportId ? palette.accent : palette.surface}
                stroke={palette.accent}
                strokeWidth={3}
              />
              <G textAnchor="middle">
                <SvgText
                  x={getX(index)}
                  y={getY(value) - 12}
                  {...axisText}
                  fontFamily={fonts.semibold}
                  fill={palette.text}
                >
                  {value}
                </SvgText>
                <SvgText x={getX(index)} y={PLOT.bottom + 20} {...axisText}>
                  {format(new Date(report.issuedAt), "MMM")}
                </SvgText>
                <SvgText x={getX(index)} y={PLOT.bottom + 36} {...axisText}>
                  {format(new Date(report.issuedAt), "yyyy")}
                </SvgText>
              </G>
            </Fragment>
          ))}
        </Svg>
      )}
    </View>
  );
}
