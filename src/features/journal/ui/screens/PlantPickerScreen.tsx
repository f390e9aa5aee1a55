import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { useFoodGuide } from "@/features/foods/application/useFoodGuide";
import { formatCount } from "@/shared/format/text";
import { ConnectionBanner } from "@/shared/sync/ConnectionBanner";
import { Button } from "@/shared/ui/Button";
import { QueryState } from "@/shared/ui/QueryState";
import { ScrollScreen } from "@/shared/ui/Screen";
import { SearchField } from "@/shared/ui/SearchField";
import { Text } from "@/shared/ui/Text";
import { navigateBack, TitleBar } from "@/shared/ui/TitleBar";
import { useToday } from "@/shared/useToday";

import { usePlantPicker } from "../../application/usePlantPicker";
import { describeWeek } from "../../domain/journalText";
import { countSpecies } from "../../domain/plantEntry";
import { resolveJournalDate } from "../../domain/weeks";
import { PlantBrowser } from "../components/PlantBrowser";
import { PlantRing } from "../components/PlantRing";
import { PlantSearchResults } from "../components/PlantSearchResults";

export function PlantPickerScreen(): ReactNode {
  const today = useToday();
  const date = resolveJournalDate(useLocalSearchParams<{ date?: string }>().date, today);
  const picker = usePlantPicker(date);
  // The journal records what was eaten, so the report's scores hide no plant.
  const guideQuery = useFoodGuide(null);
  const [query, setQuery] = useState("");
  const plantCount = countSpecies(picker.weekPlants);

  const header = (
    <>
      <TitleBar title="Log plants" />
      <SearchField label="Search plants" value={query} onChangeText={setQuery} />
    </>
  );
  const footer = (
    <View className="flex-row items-center gap-3">
      <PlantRing plantCount={plantCount} size={56} />
      <View className="flex-1">
        <Text weight="medium" aria-live="polite" maxFontSizeMultiplier={1.4}>
          {formatCount(plantCount, "different plant")}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
          {describeWeek(date, today)}
        </Text>
      </View>
      <Button label="Done" onPress={navigateBack} className="min-w-24" />
    </View>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <ConnectionBanner />
      <QueryState query={guideQuery}>
        {(guide) =>
          query.trim() === "" ? (
            <PlantBrowser guide={guide} picker={picker} />
          ) : (
            <PlantSearchResults query={query} guide={guide} picker={picker} />
          )
        }
      </QueryState>
    </ScrollScreen>
  );
}
