import { type BandRange, getBandRanges, MAX_POINTS } from "./bandRanges";
import { getScore, type Report, type ScoreKey } from "./report";
import { getDisplayValue } from "./scoreDisplay";

const MAX_CHART_POINTS = 6;
const YEARS_PER_TICK = 10;
const AGE_MARGIN_YEARS = 4;

export interface HistoryPoint {
  report: Report;
  value: number;
  /** Clipped to the axis. Those of Microbiome Age move with the age at each sampling. */
  bandRanges: BandRange[];
}

export interface ScoreHistory {
  /** Oldest first. */
  points: HistoryPoint[];
  min: number;
  max: number;
  ticks: number[];
}

type Axis = Omit<ScoreHistory, "points">;

const POINTS_AXIS: Axis = { min: 0, max: MAX_POINTS, ticks: [0, 40, 70, MAX_POINTS] };

function buildAgeAxis(reports: readonly Report[]): Axis {
  const ages = reports.flatMap((report) => {
    const { value } = getScore(report, "microbiome_age");
    return [value, report.ageAtSampling ?? value];
  });
  const lowestAge = Math.max(Math.min(...ages) - AGE_MARGIN_YEARS, 0);
  const highestAge = Math.max(...ages) + AGE_MARGIN_YEARS;
  const min = Math.floor(lowestAge / YEARS_PER_TICK) * YEARS_PER_TICK;
  const max = Math.ceil(highestAge / YEARS_PER_TICK) * YEARS_PER_TICK;
  return { min, max, ticks: [min, (min + max) / 2, max] };
}

/** The chart's data for the most recent of `reports`, which is ordered newest first. */
export function buildScoreHistory(reports: readonly Report[], key: ScoreKey): ScoreHistory {
  const chartReports = reports.slice(0, MAX_CHART_POINTS).reverse();
  const axis = key === "microbiome_age" ? buildAgeAxis(chartReports) : POINTS_AXIS;
  const points = chartReports.map((report) => ({
    report,
    value: getDisplayValue(getScore(report, key), report.ageAtSampling),
    bandRanges: getBandRanges(key, report.ageAtSampling)
      .map(({ band, min, max }) => ({
        band,
        min: Math.max(min, axis.min),
        max: Math.min(max, axis.max),
      }))
      .filter(({ min, max }) => min < max),
  }));
  return { ...axis, points };
}
