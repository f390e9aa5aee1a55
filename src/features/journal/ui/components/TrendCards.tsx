import type { ReactNode } from "react";
import { View } from "react-native";

import { SYMPTOM_LABELS } from "@/features/questionnaire/domain/answerLabels";
import { formatCount, truncateToTenths } from "@/shared/format/text";
import type { ColorName } from "@/shared/theme/theme";
import { Card } from "@/shared/ui/Card";
import { ProgressBar } from "@/shared/ui/ProgressBar";
import { Text } from "@/shared/ui/Text";

import { WeeklyBarChart } from "./WeeklyBarChart";
import { MAX_COMFORT } from "../../domain/checkIn";
import { formatComfort, formatSymptomDays, STOOL_GROUP_LABELS } from "../../domain/journalText";
import { WEEKLY_PLANT_TARGET } from "../../domain/plantEntry";
import { STOOL_GROUPS, type Trends } from "../../domain/trends";

interface TrendCardProps {
  title: string;
  summary: string;
  children?: ReactNode;
}

function TrendCard({ title, summary, children }: TrendCardProps): ReactNode {
  return (
    <Card className="gap-3">
      <View>
        <Text variant="subheading" role="heading">
          {title}
        </Text>
        <Text color="textMuted">{summary}</Text>
      </View>
      {children}
    </Card>
  );
}

interface DayCountBarProps {
  label: string;
  value: string;
  fraction: number;
  color: ColorName;
}

function DayCountBar({ label, value, fraction, color }: DayCountBarProps): ReactNode {
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text>{label}</Text>
        <Text color="textMuted">{value}</Text>
      </View>
      <ProgressBar fraction={fraction} label={`${label}, share of check-ins`} color={color} />
    </View>
  );
}

export function TrendCards({ trends }: { trends: Trends }): ReactNode {
  const { weeks, checkInCount, meanComfort, meanPlantCount, stoolDayCounts, symptoms } = trends;
  const checkIns = formatCount(checkInCount, "check-in");
  if (meanComfort === null && meanPlantCount === null) {
    return (
      <TrendCard
        title="Nothing to show yet"
        summary="Your trends appear here from your first check-in or plant."
      />
    );
  }
  return (
    <>
      {meanComfort !== null && (
        <>
          <TrendCard title="Comfort" summary={`${formatComfort(meanComfort)} on average`}>
            <WeeklyBarChart
              label={`Average comfort, out of ${MAX_COMFORT}`}
              weeks={weeks.map(({ weekStart, meanComfort }) => ({ weekStart, value: meanComfort }))}
              maxValue={MAX_COMFORT}
              formatValue={(value) => truncateToTenths(value).toFixed(1)}
              barClass="bg-primary"
            />
          </TrendCard>
          <TrendCard title="Stool" summary={`From ${checkIns}`}>
            {STOOL_GROUPS.map((group) => (
              <DayCountBar
                key={group}
                label={STOOL_GROUP_LABELS[group]}
                value={formatCount(stoolDayCounts[group], "day")}
                fraction={stoolDayCounts[group] / checkInCount}
                color="primary"
              />
            ))}
          </TrendCard>
          <TrendCard
            title="Symptoms"
            summary={symptoms.length > 0 ? `From ${checkIns}` : `None noted in ${checkIns}`}
          >
            {symptoms.map((trend) => (
              <DayCountBar
                key={trend.symptom}
                label={SYMPTOM_LABELS[trend.symptom]}
                value={formatSymptomDays(trend)}
                fraction={trend.dayCount / checkInCount}
                color="moderateGraphic"
              />
            ))}
          </TrendCard>
        </>
      )}
      {meanPlantCount !== null && (
        <TrendCard title="Plants" summary={`${Math.round(meanPlantCount)} a week on average`}>
          <WeeklyBarChart
            label="Different plants"
            weeks={weeks.map(({ weekStart, plantCount }) => ({ weekStart, value: plantCount }))}
            maxValue={Math.max(WEEKLY_PLANT_TARGET, ...weeks.map((week) => week.plantCount ?? 0))}
            formatValue={String}
            barClass="bg-good-graphic"
          />
        </TrendCard>
      )}
      <Text variant="caption" color="textMuted" className="px-4 text-center">
        These trends show what you logged. They can’t tell you what caused a change.
      </Text>
    </>
  );
}
