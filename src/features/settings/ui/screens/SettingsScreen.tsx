import Constants from "expo-constants";
import type { ReactNode } from "react";

import { useProfile } from "@/features/account/application/profileQueries";
import { ConnectionBanner } from "@/shared/sync/ConnectionBanner";
import { ErrorBanner } from "@/shared/ui/Banner";
import { RowCard } from "@/shared/ui/Card";
import { ScrollScreen } from "@/shared/ui/Screen";
import { SectionHeading } from "@/shared/ui/SectionHeading";
import { SkeletonCards } from "@/shared/ui/Skeleton";
import { Text } from "@/shared/ui/Text";
import { TitleBar } from "@/shared/ui/TitleBar";

import { AboutCard } from "../components/AboutCard";
import { AccountCard } from "../components/AccountCard";
import { DeleteAccountRow } from "../components/DeleteAccountRow";
import { ProfileCards } from "../components/ProfileCards";
import { ProfileHero } from "../components/ProfileHero";
import { SignOutRow } from "../components/SignOutRow";

/** Signing out and the links need no profile, so they stay available when it fails to load. */
export function SettingsScreen(): ReactNode {
  const { data: profile, error, refetch } = useProfile();
  return (
    <ScrollScreen
      header={<TitleBar title="Settings" />}
      hero={profile && <ProfileHero profile={profile} />}
      onRefresh={refetch}
    >
      {profile ? (
        <>
          <ConnectionBanner />
          <ProfileCards profile={profile} />
          <SectionHeading title="Account" />
          <AccountCard profile={profile} />
        </>
      ) : error ? (
        <ErrorBanner error={error} onRetry={refetch} />
      ) : (
        <SkeletonCards count={3} />
      )}
      <SectionHeading title="About" />
      <AboutCard />
      <RowCard>
        <SignOutRow />
        <DeleteAccountRow />
      </RowCard>
      <Text variant="caption" color="textMuted" className="mt-2 text-center">
        Innerleaf {Constants.expoConfig?.version}
      </Text>
    </ScrollScreen>
  );
}
