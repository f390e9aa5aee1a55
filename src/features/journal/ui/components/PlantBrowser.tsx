import { type ReactNode, useState } from "react";

import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import { Banner } from "@/shared/ui/Banner";
import { SegmentedControl } from "@/shared/ui/SegmentedControl";
import { Text } from "@/shared/ui/Text";

import { PlantChips, PlantChipSection } from "./PlantChips";
import type { PlantPicker } from "../../application/usePlantPicker";
import { PLANT_RESEARCH_NOTE } from "../../domain/journalText";
import { listPlantSections } from "../../domain/plantSuggestions";

const VIEWS = [
  { value: "suggestions", label: "Add" },
  { value: "logged", label: "Logged" },
] as const;

interface PlantBrowserProps {
  guide: FoodGuide;
  picker: PlantPicker;
}

export function PlantBrowser({ guide, picker }: PlantBrowserProps): ReactNode {
  const [view, setView] = useState<(typeof VIEWS)[number]["value"]>("suggestions");
  return (
    <>
      <SegmentedControl label="Plants" segments={VIEWS} value={view} onChange={setView} />
      {view === "suggestions" ? (
        listPlantSections(guide, picker.earlierEntries).map((section) => (
          <PlantChipSection key={section.title} section={section} guide={guide} picker={picker} />
        ))
      ) : (
        <>
          <Text color="textMuted">
            {picker.weekPlants.length > 0
              ? "Tap one to remove it. Foods from the same plant count as one."
              : "Nothing is logged yet. Choose Add, or search for a plant."}
          </Text>
          <PlantChips plants={picker.weekPlants} guide={guide} picker={picker} />
        </>
      )}
      <Banner message={PLANT_RESEARCH_NOTE} />
    </>
  );
}
