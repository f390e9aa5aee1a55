import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { useNewestFoodGuide } from "@/features/reports/application/useNewestFoodGuide";
import { NoReportState } from "@/features/reports/ui/components/NoReportState";
import { formatCount } from "@/shared/format/text";
import { ConnectionBanner } from "@/shared/sync/ConnectionBanner";
import { Button } from "@/shared/ui/Button";
import { QueryState } from "@/shared/ui/QueryState";
import { Screen, ScrollScreen } from "@/shared/ui/Screen";
import { SearchField } from "@/shared/ui/SearchField";
import { SkeletonCards } from "@/shared/ui/Skeleton";
import { TitleBar } from "@/shared/ui/TitleBar";

import type { FoodFilter } from "../../application/useFoodList";
import { FoodBrowser } from "../components/FoodBrowser";

const MAX_SEARCH_LENGTH = 80;
const DEFAULT_FILTER: FoodFilter = { searchText: "", group: "eat", category: null };

export function FoodGuideScreen(): ReactNode {
  const guideQuery = useNewestFoodGuide();
  const { data: guide, refetch } = guideQuery;
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const changeFilter = (changes: Partial<FoodFilter>): void => setFilter({ ...filter, ...changes });

  const titleBar = (
    <TitleBar
      title="Food guide"
      isTab
      actions={
        <Button
          label="Supplements"
          variant="header"
          isCompact
          onPress={() => router.push("/supplements")}
        />
      }
    />
  );

  if (!guide?.hasReport) {
    return (
      <ScrollScreen header={titleBar} onRefresh={refetch}>
        {guide && <ConnectionBanner />}
        <QueryState query={guideQuery} skeleton={<SkeletonCards count={6} />}>
          {() => <NoReportState />}
        </QueryState>
      </ScrollScreen>
    );
  }

  return (
    <Screen
      header={
        <>
          {titleBar}
          <SearchField
            label="Search foods"
            placeholder={`Search ${formatCount(guide.foodScores.length, "food")}`}
            value={filter.searchText}
            onChangeText={(searchText) => changeFilter({ searchText })}
            maxLength={MAX_SEARCH_LENGTH}
          />
        </>
      }
    >
      <FoodBrowser guide={guide} filter={filter} onChange={changeFilter} onRefresh={refetch} />
    </Screen>
  );
}
