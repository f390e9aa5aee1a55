import type { ReactNode } from "react";
import { View } from "react-native";

import { FoodIllustration } from "@/features/foods/ui/components/FoodIllustration";
import { capitalize } from "@/shared/format/text";
import { SectionHeading } from "@/shared/ui/SectionHeading";
import { Text } from "@/shared/ui/Text";
import { useToday } from "@/shared/useToday";

import { listNewPlants, type Week } from "../../domain/week";

export function NewPlants({ week, date }: { week: Week; date: string }): ReactNode {
  const isToday = date === useToday();
  const plants = listNewPlants(week, date);
  if (plants.length === 0) return null;
  return (
    <>
      <SectionHeading title={isToday ? "New plants today" : "New plants that day"} />
      <View className="flex-row flex-wrap gap-2">
        {plants.map(({ name }) => (
          <View
            key={name}
            className="max-w-full flex-row items-center gap-1.5 rounded-full border border-border bg-surface px-3.5 py-2"
          >
            <FoodIllustration
              ingredient={week.catalog.guide.findIngredient(name)}
              size={20}
              hasTile={false}
            />
            <Text className="shrink">{capitalize(name)}</Text>
          </View>
        ))}
      </View>
    </>
  );
}
