import testTubeIllustration from "@lobehub/fluent-emoji-3d/assets/1f9ea.webp";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { formatDate } from "@/shared/format/dates";
import { ConnectionBanner } from "@/shared/sync/ConnectionBanner";
import { Button } from "@/shared/ui/Button";
import { EmptyState } from "@/shared/ui/EmptyState";
import { QueryState } from "@/shared/ui/QueryState";
import { ScrollScreen } from "@/shared/ui/Screen";
import { Text } from "@/shared/ui/Text";
import { TitleBar } from "@/shared/ui/TitleBar";

import { useKits } from "../../application/kitQueries";
import { hasReachedStatus, type Kit } from "../../domain/kit";
import { normalizeKitCode } from "../../domain/kitCode";
import { DeleteKitLinkButton } from "../components/DeleteKitLinkButton";
import { KitProblemNotice } from "../components/KitProblemNotice";
import { KitStatusBadge } from "../components/KitStatusBadge";
import { KitTimeline } from "../components/KitTimeline";
import { MarkAsSentSheet } from "../components/MarkAsSentSheet";

function renderFooter(kit: Kit, onMarkAsSent: () => void): ReactNode {
  if (kit.status === "report_ready") {
    const href = { pathname: "/report", params: { reportId: kit.reportId } };
    return <Button label="View report" onPress={() => router.dismissTo(href)} />;
  }
  if (hasReachedStatus(kit, "sent")) return null;
  return (
    <>
      <Button
        label="Mark as sent"
        isDisabled={!kit.questionnaireSubmitted}
        onPress={onMarkAsSent}
      />
      <Text color="textMuted" className="text-center">
        {kit.questionnaireSubmitted
          ? "Once your sample is in the post."
          : "Submit the questionnaire first."}
      </Text>
    </>
  );
}

export function KitDetailScreen(): ReactNode {
  const code = normalizeKitCode(useLocalSearchParams<{ code: string }>().code);
  const kits = useKits();
  const [isMarkingAsSent, setIsMarkingAsSent] = useState(false);
  const kit = kits.data?.find((candidate) => candidate.code === code);

  if (!kit) {
    return (
      <ScrollScreen header={<TitleBar title="Your kit" />}>
        <QueryState query={kits}>
          {() => (
            <EmptyState
              illustration={testTubeIllustration}
              title="This kit isn’t linked"
              message="Link it to your account to follow it here."
              action={{ label: "Link a kit", onPress: () => router.replace("/kits/link") }}
            />
          )}
        </QueryState>
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      header={<TitleBar title="Your kit" />}
      hero={
        <View>
          <Text color="onHeader">Collected {formatDate(kit.collectedOn)}</Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            <Text variant="title" color="onHeader" className="tracking-[2px]" selectable>
              {kit.code}
            </Text>
            <KitStatusBadge status={kit.status} />
          </View>
        </View>
      }
      footer={renderFooter(kit, () => setIsMarkingAsSent(true))}
      onRefresh={kits.refetch}
    >
      <ConnectionBanner />
      <KitProblemNotice kit={kit} />
      <KitTimeline kit={kit} />
      {!hasReachedStatus(kit, "received") && <DeleteKitLinkButton kit={kit} />}
      {isMarkingAsSent && <MarkAsSentSheet kit={kit} onClose={() => setIsMarkingAsSent(false)} />}
    </ScrollScreen>
  );
}
