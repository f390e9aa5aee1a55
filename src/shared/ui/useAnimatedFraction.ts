import { useEffect } from "react";
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";

const DURATION_MS = 600;

/** Animates from 0 to `fraction`, clamped to 0–1. Reanimated skips it under reduced motion. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const animatedFraction = useSharedValue(0);
  useEffect(() => {
    animatedFraction.set(withTiming(Math.min(Math.max(fraction, 0), 1), { duration: DURATION_MS }));
  }, [animatedFraction, fraction]);
  return animatedFraction;
}
