import cartIllustration from "@lobehub/fluent-emoji-3d/assets/1f6d2.webp";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import type { Loadable } from "@/shared/api/loadable";
import { ConnectionBanner } from "@/shared/sync/ConnectionBanner";
import { RowCard } from "@/shared/ui/Card";
import { EmptyState } from "@/shared/ui/EmptyState";
import { QueryState } from "@/shared/ui/QueryState";
import { useContentBottomPadding } from "@/shared/ui/Screen";
import { Skeleton, SkeletonBlock } from "@/shared/ui/Skeleton";
import { useRefreshControl } from "@/shared/ui/useRefreshControl";

function ListSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-4">
      {[3, 2].map((rowCount) => (
        <View key={rowCount} className="gap-3">
          <SkeletonBlock className="h-5 w-1/3 rounded-full" />
          <RowCard>
            {Array.from({ length: rowCount }, (_, index) => (
              <View key={index} className="h-14 flex-row items-center gap-3">
                <SkeletonBlock className="h-[26px] w-[26px] rounded-full" />
                <SkeletonBlock className="h-4 w-1/2 rounded-full" />
              </View>
            ))}
          </RowCard>
        </View>
      ))}
    </Skeleton>
  );
}

/** The list while it is loading, has failed to load or is empty. */
export function ListPlaceholder({ list }: { list: Loadable<unknown> }): ReactNode {
  const paddingBottom = useContentBottomPadding(false);
  return (
    <ScrollView
      refreshControl={useRefreshControl(list.refetch)}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
    >
      <View className="grow gap-3 px-5 pt-4" style={{ paddingBottom }}>
        <ConnectionBanner />
        <QueryState query={list} skeleton={<ListSkeleton />}>
          {() => (
            <EmptyState
              illustration={cartIllustration}
              title="Your list is empty"
              message="Type an item above, or add the ingredients of a recipe."
              action={{ label: "Browse recipes", onPress: () => router.dismissTo("/recipes") }}
            />
          )}
        </QueryState>
      </View>
    </ScrollView>
  );
}
