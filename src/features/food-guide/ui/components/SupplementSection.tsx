import seedlingIllustration from "@lobehub/fluent-emoji-3d/assets/1f331.webp";
import microbeIllustration from "@lobehub/fluent-emoji-3d/assets/1f9a0.webp";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import { listSupplementWarnings } from "@/features/foods/domain/supplementWarnings";
import type { Supplement } from "@/features/foods/domain/types";
import { FoodWarningBadges } from "@/features/foods/ui/components/FoodWarningBadges";
import { RowCard } from "@/shared/ui/Card";
import { IllustrationTile } from "@/shared/ui/Illustration";
import { SectionHeading } from "@/shared/ui/SectionHeading";
import { Text } from "@/shared/ui/Text";

const SECTIONS = {
  prebiotic: {
    title: "Prebiotics",
    description: "Fibres that feed the bacteria you already have.",
    illustration: seedlingIllustration,
  },
  probiotic: {
    title: "Probiotics",
    description: "Live bacteria and yeasts, in foods or capsules.",
    illustration: microbeIllustration,
  },
} satisfies Record<Supplement["type"], unknown>;

interface SupplementSectionProps {
  type: Supplement["type"];
  supplements: Supplement[];
  guide: FoodGuide;
}

/** Lists those of `supplements` that have the given type. */
export function SupplementSection({ type, supplements, guide }: SupplementSectionProps): ReactNode {
  const { title, description, illustration } = SECTIONS[type];
  const listedSupplements = supplements.filter((supplement) => supplement.type === type);
  if (listedSupplements.length === 0) return null;
  return (
    <>
      <View>
        <SectionHeading title={title} />
        <Text color="textMuted">{description}</Text>
      </View>
      <RowCard>
        {listedSupplements.map((supplement, index) => (
          <View key={index} className="flex-row gap-3 py-3">
            <IllustrationTile source={illustration} />
            <View className="flex-1">
              <Text variant="subheading">{supplement.name}</Text>
              <Text color="textMuted">{supplement.reason}</Text>
              <FoodWarningBadges warnings={listSupplementWarnings(supplement, guide)} />
            </View>
          </View>
        ))}
      </RowCard>
    </>
  );
}
