import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePalette } from "@/shared/theme/theme";
import { Footer } from "@/shared/ui/Footer";
import { IconButton } from "@/shared/ui/IconButton";
import { Text } from "@/shared/ui/Text";
import { navigateBack } from "@/shared/ui/TitleBar";

import { FavouriteButton } from "./FavouriteButton";
import { RecipeImage } from "./RecipeImage";
import type { RecipeSummary } from "../../domain/recipe";

const IMAGE_ASPECT_RATIO = 5 / 4;
const SHEET_OVERLAP = 28;
const BAR_HEIGHT = 64;

interface RecipeFrameProps {
  /** Undefined while it loads. */
  recipe?: RecipeSummary;
  footer?: ReactNode;
  children: ReactNode;
}

/** A sheet that scrolls up over the recipe's image, under a bar that then turns solid. */
export function RecipeFrame({ recipe, footer, children }: RecipeFrameProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const { surface } = usePalette();
  const imageHeight = useWindowDimensions().width / IMAGE_ASPECT_RATIO;
  const [isBarSolid, setIsBarSolid] = useState(false);
  const solidBarOffset = imageHeight - SHEET_OVERLAP - top - BAR_HEIGHT;
  return (
    <View className="flex-1 bg-surface">
      <View
        className={`absolute inset-x-0 top-0 z-10 flex-row items-center gap-3 border-b px-5 ${isBarSolid ? "border-border bg-surface" : "border-transparent"}`}
        style={{ paddingTop: top, height: top + BAR_HEIGHT }}
      >
        {/* Keeps the status bar legible on any photo. */}
        <LinearGradient colors={[`${surface}99`, `${surface}00`]} style={StyleSheet.absoluteFill} />
        <IconButton icon="chevron-back" label="Back" variant="surface" onPress={navigateBack} />
        <Text variant="subheading" numberOfLines={1} aria-hidden className="flex-1">
          {isBarSolid && recipe?.title}
        </Text>
        {recipe && <FavouriteButton recipe={recipe} />}
      </View>
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsBarSolid(nativeEvent.contentOffset.y > solidBarOffset)}
      >
        <View className="bg-border" style={{ height: imageHeight }}>
          {recipe && <RecipeImage imageUrl={recipe.imageUrl} className="flex-1" />}
        </View>
        <View
          className="gap-3 rounded-t-header bg-surface px-5 pb-6 pt-5"
          style={{ marginTop: -SHEET_OVERLAP }}
        >
          {children}
        </View>
      </ScrollView>
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}
