import { router } from "expo-router";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { useExportData } from "@/features/account/application/accountMutations";
import type { Profile } from "@/features/account/application/profileQueries";
import { usePalette } from "@/shared/theme/theme";
import { ErrorBanner } from "@/shared/ui/Banner";
import { RowCard } from "@/shared/ui/Card";
import { Row } from "@/shared/ui/Row";

import { NotificationRow } from "./NotificationRow";
import { RowIcon } from "./RowIcon";

export function AccountCard({ profile }: { profile: Profile }): ReactNode {
  const { accent } = usePalette();
  const exportData = useExportData();

  function startExport(): void {
    if (!exportData.isPending) exportData.mutate();
  }

  return (
    <>
      <RowCard>
        <NotificationRow isEnabled={profile.notifyResults} />
        <Row
          title={profile.hasPassword ? "Change password" : "Set a password"}
          leading={<RowIcon name="key-outline" />}
          onPress={() => router.navigate("/settings/password")}
        />
        <Row
          title="Export my data"
          subtitle="Your records in one JSON file"
          leading={<RowIcon name="download-outline" />}
          trailing={
            exportData.isPending ? (
              <ActivityIndicator color={accent} aria-label="Preparing your data" />
            ) : undefined
          }
          onPress={startExport}
        />
      </RowCard>
      <ErrorBanner error={exportData.error} onRetry={startExport} />
    </>
  );
}
