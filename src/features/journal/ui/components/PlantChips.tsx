import { type ReactNode, useState } from "react";
import { View } from "react-native";

import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import { FoodIllustration } from "@/features/foods/ui/components/FoodIllustration";
import { capitalize } from "@/shared/format/text";
import { Chip } from "@/shared/ui/Chip";
import { Icon } from "@/shared/ui/Icon";
import { SectionHeading } from "@/shared/ui/SectionHeading";

import type { PlantPicker } from "../../application/usePlantPicker";
import type { Plant } from "../../domain/plantEntry";
import type { PlantSection } from "../../domain/plantSuggestions";

const COLLAPSED_PLANT_COUNT = 12;

interface PickerProps {
  guide: FoodGuide;
  picker: PlantPicker;
}

export function PlantChips({
  plants,
  guide,
  picker,
}: PickerProps & { plants: Plant[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {plants.map((plant) => (
        <Chip
          key={plant.name}
          label={capitalize(plant.name)}
          isSelected={picker.isLogged(plant)}
          onPress={() => picker.togglePlant(plant)}
          leading={
            picker.isLogged(plant) ? (
              <Icon name="checkmark-circle" color="accent" size={20} />
            ) : (
              <FoodIllustration
                ingredient={guide.findIngredient(plant.name)}
                size={20}
                hasTile={false}
              />
            )
          }
        />
      ))}
    </View>
  );
}

export function PlantChipSection({
  section: { title, plants },
  ...pickerProps
}: PickerProps & { section: PlantSection }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleAction = {
    label: isExpanded ? "Show fewer" : `Show all ${plants.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <>
      <SectionHeading
        title={title}
        action={plants.length > COLLAPSED_PLANT_COUNT ? toggleAction : undefined}
      />
      <PlantChips
        plants={isExpanded ? plants : plants.slice(0, COLLAPSED_PLANT_COUNT)}
        {...pickerProps}
      />
    </>
  );
}
