import bellIllustration from "@lobehub/fluent-emoji-3d/assets/1f514.webp";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ErrorBanner } from "@/shared/ui/Banner";
import { Button } from "@/shared/ui/Button";
import { IllustrationTile } from "@/shared/ui/Illustration";
import { Text } from "@/shared/ui/Text";

import { useRequestPush } from "../../application/pushQueries";

export const PUSH_OFFER_TITLE = "Know when your results are in";

/** The content of a Sheet that gives the reason before the system's permission prompt. */
export function PushOffer({ onClose }: { onClose: () => void }): ReactNode {
  const { mutate: requestPush, error, isPending } = useRequestPush();
  return (
    <>
      <View className="items-center py-2">
        <IllustrationTile source={bellIllustration} size={96} isRound />
      </View>
      <Text color="textMuted" className="text-center">
        Your kit is on its way, and results take about four weeks. We’ll send one notification when
        your report is ready. It never shows your results.
      </Text>
      <ErrorBanner error={error} />
      <Button
        label="Notify me"
        onPress={() => requestPush(undefined, { onSuccess: onClose })}
        isBusy={isPending}
        className="mt-2"
      />
      <Button label="Not now" variant="link" onPress={onClose} />
    </>
  );
}
