import pillIllustration from "@lobehub/fluent-emoji-3d/assets/1f48a.webp";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { useSupplements } from "@/features/foods/application/foodQueries";
import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import type { Supplement } from "@/features/foods/domain/types";
import { useReports } from "@/features/reports/application/reportQueries";
import { useNewestFoodGuide } from "@/features/reports/application/useNewestFoodGuide";
import { NoReportState } from "@/features/reports/ui/components/NoReportState";
import { combineLoadables } from "@/shared/api/loadable";
import { HEALTH_ADVISORY } from "@/shared/healthAdvisory";
import { ConnectionBanner } from "@/shared/sync/ConnectionBanner";
import { Banner } from "@/shared/ui/Banner";
import { EmptyState } from "@/shared/ui/EmptyState";
import { QueryState } from "@/shared/ui/QueryState";
import { ScrollScreen } from "@/shared/ui/Screen";
import { TitleBar } from "@/shared/ui/TitleBar";

import { SupplementSection } from "../components/SupplementSection";

export function SupplementsScreen(): ReactNode {
  const reportId = useReports().data?.[0]?.id;
  const guideQuery = useNewestFoodGuide();
  const supplementsQuery = useSupplements(reportId);
  const guide = guideQuery.data;
  const supplements = reportId ? supplementsQuery.data : [];
  const query = combineLoadables(
    guide && supplements && { guide, supplements },
    reportId ? [guideQuery, supplementsQuery] : [guideQuery],
  );
  return (
    <ScrollScreen header={<TitleBar title="Supplements" />} onRefresh={query.refetch}>
      {query.data && <ConnectionBanner />}
      <QueryState query={query}>
        {(data) => (data.guide.hasReport ? <Supplements {...data} /> : <NoReportState />)}
      </QueryState>
    </ScrollScreen>
  );
}

function Supplements({
  guide,
  supplements,
}: {
  guide: FoodGuide;
  supplements: Supplement[];
}): ReactNode {
  return (
    <>
      <Banner icon="medkit-outline" message={HEALTH_ADVISORY} />
      {guide.hasAllergies && supplements.length > 0 && (
        <Banner
          tone="moderate"
          icon="warning-outline"
          message="You have allergies, so check every label. We can only flag what the lab names, and supplements often hold other ingredients."
        />
      )}
      <SupplementSection type="prebiotic" supplements={supplements} guide={guide} />
      <SupplementSection type="probiotic" supplements={supplements} guide={guide} />
      {supplements.length === 0 && (
        <EmptyState
          illustration={pillIllustration}
          title="No supplements suggested"
          message="Your newest report suggests no prebiotic or probiotic."
          action={{ label: "Open the food guide", onPress: () => router.dismissTo("/foods") }}
        />
      )}
    </>
  );
}
