import testTubeIllustration from "@lobehub/fluent-emoji-3d/assets/1f9ea.webp";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { useOpenWebsite } from "@/shared/services/useOpenWebsite";
import { Button } from "@/shared/ui/Button";
import { Card } from "@/shared/ui/Card";
import { IllustrationTile } from "@/shared/ui/Illustration";
import { Text } from "@/shared/ui/Text";

export function FirstKitCard(): ReactNode {
  const openWebsite = useOpenWebsite();
  return (
    <Card hasPadding={false} className="items-center gap-1 px-5 pb-2 pt-5">
      <IllustrationTile source={testTubeIllustration} size={88} isRound />
      <Text variant="heading" role="heading" className="mt-2 text-center">
        Start with your kit
      </Text>
      <Text color="textMuted" className="text-center">
        Link it with the code on the box.{"\n"}Kits are ordered on our website.
      </Text>
      <Button
        label="Link your kit"
        className="mt-2 self-stretch"
        onPress={() => router.push("/kits/link")}
      />
      <Button label="Order a kit" variant="link" isCompact onPress={() => openWebsite("kits")} />
    </Card>
  );
}
