import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { HEALTH_ADVISORY } from "@/shared/healthAdvisory";
import { Banner } from "@/shared/ui/Banner";
import { Button } from "@/shared/ui/Button";
import { Checkbox } from "@/shared/ui/Checkbox";
import { FieldError } from "@/shared/ui/Field";
import { HeaderGradient } from "@/shared/ui/HeaderGradient";

import {
  useIsAdvisoryAcknowledged,
  useSetAdvisoryAcknowledged,
} from "../../application/advisoryQueries";
import { SessionNoticeBanner } from "../components/SessionNoticeBanner";
import { WelcomeHero } from "../components/WelcomeHero";

export function WelcomeScreen(): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const isAcknowledged = useIsAdvisoryAcknowledged();
  const setAcknowledged = useSetAdvisoryAcknowledged();
  const [hasTriedToContinue, setHasTriedToContinue] = useState(false);

  function openSignIn(href: string): void {
    if (isAcknowledged) router.navigate(href);
    else setHasTriedToContinue(true);
  }

  return (
    <View className="flex-1" style={{ paddingTop: top }}>
      <HeaderGradient />
      <ScrollView bounces={false} contentContainerClassName="grow">
        <WelcomeHero />
        <View
          className="gap-2 rounded-t-sheet bg-surface px-6 pt-7"
          style={{ paddingBottom: Math.max(bottom, 16) }}
        >
          <SessionNoticeBanner />
          <Banner message={HEALTH_ADVISORY} />
          <Checkbox label="I understand" isChecked={isAcknowledged} onChange={setAcknowledged} />
          {hasTriedToContinue && !isAcknowledged && (
            <FieldError message="Tick the box to continue." />
          )}
          <Button
            label="Continue with email"
            icon="mail-outline"
            onPress={() => openSignIn("/sign-in/email")}
          />
          <Button
            label="Sign in with a password"
            variant="link"
            onPress={() => openSignIn("/sign-in/password")}
          />
        </View>
      </ScrollView>
    </View>
  );
}
