import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "@/shared/api/connectivity";
import { useServices } from "@/shared/services/services";
import { Icon } from "@/shared/ui/Icon";

const FADE_DURATION_MS = 150;

interface RecipeImageProps {
  imageUrl: string;
  /** Sets the size and the corners. */
  className: string;
}

/** Decorative. A plain placeholder shows until the image loads, and stays if it fails. */
export function RecipeImage({ imageUrl, className }: RecipeImageProps): ReactNode {
  const { apiUrl } = useServices().config;
  // The connection is part of the key, so that an image that failed offline loads again online.
  const attemptKey = `${useIsOnline()} ${imageUrl}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden bg-accent-surface ${className}`}
    >
      <Icon name="restaurant-outline" size={28} color="outline" />
      {failedAttemptKey !== attemptKey && (
        <Image
          source={{ uri: apiUrl + imageUrl }}
          recyclingKey={imageUrl}
          transition={FADE_DURATION_MS}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
          onLoad={() => setFailedAttemptKey(undefined)}
          onError={() => setFailedAttemptKey(attemptKey)}
        />
      )}
    </View>
  );
}
