import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { TONES, usePalette } from "@/shared/theme/theme";
import { useAnimatedFraction } from "@/shared/ui/useAnimatedFraction";

import { getBandRanges, MAX_POINTS } from "../../domain/bandRanges";
import type { Score } from "../../domain/report";

const INACTIVE_BAND_OPACITY = 0.22;

/** A score's position among its bands. Decorative: the card states the value and band. */
export function BandScale({ score }: { score: Score }): ReactNode {
  const palette = usePalette();
  const fraction = useAnimatedFraction(score.value / MAX_POINTS);
  const markerStyle = useAnimatedStyle(() => ({ left: `${fraction.get() * 100}%` }));
  return (
    <View aria-hidden className="h-3.5 justify-center">
      <View className="h-1.5 flex-row gap-0.5">
        {getBandRanges(score.key, null).map(({ band, min, max }) => (
          <View
            key={band}
            className="rounded-full"
            style={{
              flex: max - min,
              backgroundColor: palette[TONES[band].graphic],
              opacity: band === score.band ? 1 : INACTIVE_BAND_OPACITY,
            }}
          />
        ))}
      </View>
      <Animated.View style={[{ position: "absolute" }, markerStyle]}>
        <View className="-ml-[7px] h-3.5 w-3.5 rounded-full border-[3px] border-text bg-surface" />
      </Animated.View>
    </View>
  );
}
