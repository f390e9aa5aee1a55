import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";
import { type ReactNode, useMemo, useRef, useState } from "react";
import { View } from "react-native";

import { ConnectionBanner } from "@/shared/sync/ConnectionBanner";
import { ErrorBanner } from "@/shared/ui/Banner";
import { Button } from "@/shared/ui/Button";
import { QueryState } from "@/shared/ui/QueryState";
import { Screen, useContentBottomPadding } from "@/shared/ui/Screen";
import { SearchField } from "@/shared/ui/SearchField";
import { TitleBar } from "@/shared/ui/TitleBar";
import { useRefreshControl } from "@/shared/ui/useRefreshControl";

import {
  DEFAULT_CRITERIA,
  type RecipeCriteria,
  useRecipeResults,
} from "../../application/useRecipeResults";
import type { RankedRecipe } from "../../domain/rankedCatalog";
import { NoRecipesState, SearchUnavailableState } from "../components/NoRecipesState";
import { NoScoresNotice } from "../components/NoScoresNotice";
import { RecipeFilterBar } from "../components/RecipeFilterBar";
import { RecipeCells, RecipeGridSkeleton, useColumnCount } from "../components/RecipeGrid";
import { ResultSummary } from "../components/ResultSummary";

const MAX_QUERY_LENGTH = 200;
// With each card's own padding, this makes the 20-point gutter.
const LIST_PADDING = 14;

// With numColumns, FlashList keeps a recycled row's old height and lets taller cards overlap.
function splitIntoRows(recipes: RankedRecipe[], columnCount: number): RankedRecipe[][] {
  const rows: RankedRecipe[][] = [];
  for (let index = 0; index < recipes.length; index += columnCount) {
    rows.push(recipes.slice(index, index + columnCount));
  }
  return rows;
}

export function RecipesScreen(): ReactNode {
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);
  const resultsQuery = useRecipeResults(criteria);
  const { data: results, isSearching, searchError, retrySearch, refetch } = resultsQuery;
  const listRef = useRef<FlashListRef<RankedRecipe[]>>(null);
  const columnCount = useColumnCount();
  const listedRecipes = results?.listedRecipes;
  const rows = useMemo(
    () => splitIntoRows(listedRecipes ?? [], columnCount),
    [listedRecipes, columnCount],
  );
  const paddingBottom = useContentBottomPadding(false);
  const refreshControl = useRefreshControl(refetch);
  const dietType = results?.catalog.guide.restrictions.dietType ?? null;

  function changeCriteria(changes: Partial<RecipeCriteria>): void {
    setCriteria({ ...criteria, ...changes });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const listHeader = (
    <View className="gap-3 px-1.5 pb-1.5 pt-4">
      {searchError ? (
        <ErrorBanner error={searchError} onRetry={retrySearch} />
      ) : (
        <ConnectionBanner />
      )}
      <RecipeFilterBar criteria={criteria} results={results} onChange={changeCriteria} />
      {results?.catalog.guide.hasReport === false && <NoScoresNotice />}
      {results?.listedRecipes.length ? (
        <ResultSummary results={results} isSearching={isSearching} />
      ) : null}
    </View>
  );

  const skeleton = <RecipeGridSkeleton count={6} />;
  const emptyList = (
    <View className="p-1.5">
      {searchError ? (
        <SearchUnavailableState onClear={() => changeCriteria({ searchText: "" })} />
      ) : (
        <QueryState query={resultsQuery} skeleton={skeleton}>
          {(emptyResults) =>
            isSearching ? (
              skeleton
            ) : (
              <NoRecipesState
                results={emptyResults}
                onChange={changeCriteria}
                onRefresh={refetch}
              />
            )
          }
        </QueryState>
      )}
    </View>
  );

  return (
    <Screen
      header={
        <>
          <TitleBar
            title="Recipes"
            isTab
            actions={
              <Button
                label="My week"
                icon="calendar-outline"
                variant="header"
                isCompact
                onPress={() => router.push("/week")}
              />
            }
          />
          <SearchField
            label="Search dishes or ingredients"
            value={criteria.searchText}
            onChangeText={(searchText) => changeCriteria({ searchText })}
            maxLength={MAX_QUERY_LENGTH}
          />
        </>
      }
    >
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.map(({ recipe }) => recipe.id).join()}
        renderItem={({ item }) => <RecipeCells recipes={item} dietType={dietType} />}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyList}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: LIST_PADDING, paddingBottom }}
      />
    </Screen>
  );
}
