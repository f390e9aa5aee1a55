import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { formatDayAndDate } from "@/shared/format/dates";
import { ConnectionBanner } from "@/shared/sync/ConnectionBanner";
import { Banner } from "@/shared/ui/Banner";
import { Button } from "@/shared/ui/Button";
import { QueryState } from "@/shared/ui/QueryState";
import { ScrollScreen } from "@/shared/ui/Screen";
import { SectionHeading } from "@/shared/ui/SectionHeading";
import { SegmentedControl } from "@/shared/ui/SegmentedControl";
import { Text } from "@/shared/ui/Text";
import { useToday } from "@/shared/useToday";

import { useJournal } from "../../application/journalQueries";
import { listRecentRedFlags } from "../../domain/checkIn";
import { buildDoctorPrompt, describeWeek, PLANT_RESEARCH_NOTE } from "../../domain/journalText";
import { countSpecies } from "../../domain/plantEntry";
import { computeTrends } from "../../domain/trends";
import { JOURNAL_WEEK_COUNT, resolveJournalDate, selectWeek } from "../../domain/weeks";
import { CheckInCard } from "../components/CheckInCard";
import { JournalHeader } from "../components/JournalHeader";
import { PlantCountCard } from "../components/PlantCountCard";
import { TrendCards } from "../components/TrendCards";

const DEFAULT_TREND_WEEK_COUNT = 4;
const TREND_PERIODS = [DEFAULT_TREND_WEEK_COUNT, JOURNAL_WEEK_COUNT].map((weekCount) => ({
  value: weekCount,
  label: `${weekCount} weeks`,
}));

export function JournalScreen(): ReactNode {
  const journalQuery = useJournal();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState<string>();
  const [trendWeekCount, setTrendWeekCount] = useState(DEFAULT_TREND_WEEK_COUNT);
  const date = resolveJournalDate(selectedDate, today);
  const checkIns = journalQuery.data?.checkIns ?? [];
  const redFlags = listRecentRedFlags(checkIns, today);

  return (
    <ScrollScreen
      header={
        <JournalHeader checkIns={checkIns} selectedDate={date} onSelectDate={setSelectedDate} />
      }
      onRefresh={journalQuery.refetch}
    >
      <ConnectionBanner />
      {redFlags.length > 0 && (
        <Banner tone="low" icon="medkit-outline" message={buildDoctorPrompt(redFlags)} />
      )}
      <QueryState query={journalQuery}>
        {(journal) => (
          <>
            <SectionHeading title={date === today ? "Today" : formatDayAndDate(date)} />
            <CheckInCard date={date} checkIn={checkIns.find((checkIn) => checkIn.date === date)} />
            <PlantCountCard
              plantCount={countSpecies(selectWeek(journal.plantEntries, date))}
              description={describeWeek(date, today)}
            >
              <Text variant="caption" color="textMuted">
                {PLANT_RESEARCH_NOTE}
              </Text>
              <Button
                label="Log plants"
                icon="leaf-outline"
                variant="secondary"
                isCompact
                onPress={() => router.push(`/journal/plants?date=${date}`)}
              />
            </PlantCountCard>
            <SectionHeading title="Trends" />
            <SegmentedControl
              label="Trend period"
              segments={TREND_PERIODS}
              value={trendWeekCount}
              onChange={setTrendWeekCount}
            />
            <TrendCards trends={computeTrends(journal, today, trendWeekCount)} />
          </>
        )}
      </QueryState>
    </ScrollScreen>
  );
}
