import saladIllustration from "@lobehub/fluent-emoji-3d/assets/1f957.webp";
import { type ReactNode, useState } from "react";

import { ConnectionBanner } from "@/shared/sync/ConnectionBanner";
import { Button } from "@/shared/ui/Button";
import { EmptyState } from "@/shared/ui/EmptyState";
import { ScrollScreen } from "@/shared/ui/Screen";
import { TitleBar } from "@/shared/ui/TitleBar";

import { ServingsRow } from "./ServingsRow";
import { WeekNotices } from "./WeekNotices";
import { useWeekActions } from "../../application/useWeekActions";
import type { Week } from "../../domain/week";

interface EmptyWeekProps {
  week: Week;
  onRefresh: () => Promise<unknown>;
}

export function EmptyWeek({ week, onRefresh }: EmptyWeekProps): ReactNode {
  const { fillSlots } = useWeekActions(week);
  const [servings, setServings] = useState(week.usualServings);
  const footer = (
    <>
      <ServingsRow value={servings} onChange={setServings} />
      <Button label="Plan my week" onPress={() => fillSlots(week.emptySlots, servings)} />
    </>
  );
  return (
    <ScrollScreen header={<TitleBar title="My week" />} footer={footer} onRefresh={onRefresh}>
      <ConnectionBanner />
      <WeekNotices week={week} />
      <EmptyState
        illustration={saladIllustration}
        title="Seven days of meals"
        message={
          week.catalog.guide.hasReport
            ? "Breakfast, lunch and dinner, planned around your food guide, diet and allergies."
            : "Breakfast, lunch and dinner, planned around your diet and allergies until your report arrives."
        }
      />
    </ScrollScreen>
  );
}
