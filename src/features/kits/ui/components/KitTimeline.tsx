import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useQuestionnaire } from "@/features/questionnaire/application/questionnaireQueries";
import { describeProgress } from "@/features/questionnaire/domain/steps";
import { Button } from "@/shared/ui/Button";
import { Card } from "@/shared/ui/Card";
import { Icon } from "@/shared/ui/Icon";
import { Text } from "@/shared/ui/Text";
import { useToday } from "@/shared/useToday";

import type { Kit } from "../../domain/kit";
import { buildTimeline, type Stage, type StageState } from "../../domain/timeline";

const MARKERS: Record<StageState, { label: string; className: string }> = {
  done: { label: "Done", className: "bg-primary" },
  current: { label: "Current step", className: "border-[7px] border-primary" },
  upcoming: { label: "To come", className: "border-2 border-outline/50" },
  failed: { label: "Failed", className: "bg-low-surface" },
};

interface StageRowProps {
  stage: Stage;
  isLast: boolean;
  action?: ReactNode;
}

function StageRow({ stage: { title, detail, state }, isLast, action }: StageRowProps): ReactNode {
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <View
          accessible
          role="img"
          aria-label={MARKERS[state].label}
          className={`h-7 w-7 items-center justify-center rounded-full ${MARKERS[state].className}`}
        >
          {state === "done" && <Icon name="checkmark-sharp" size={17} color="onPrimary" />}
          {state === "failed" && <Icon name="close-sharp" size={17} color="low" />}
        </View>
        {!isLast && (
          <View className={`w-0.5 grow ${state === "done" ? "bg-primary" : "bg-border"}`} />
        )}
      </View>
      <View
        className={`flex-1 flex-row flex-wrap items-start justify-between gap-2 ${isLast ? "" : "min-h-14 pb-4"}`}
      >
        <View className="shrink pt-0.5">
          <Text variant="subheading" color={state === "upcoming" ? "textMuted" : "text"}>
            {title}
          </Text>
          {detail ? <Text color="textMuted">{detail}</Text> : null}
        </View>
        {action}
      </View>
    </View>
  );
}

function QuestionnaireRow({ kit, stage }: { kit: Kit; stage: Stage }): ReactNode {
  const { data: questionnaire } = useQuestionnaire(kit.code);
  const openLabel = questionnaire?.updatedAt === null ? "Start" : "Continue";
  const label = kit.questionnaireSubmitted ? "View" : openLabel;
  return (
    <StageRow
      stage={{ ...stage, detail: questionnaire && describeProgress(questionnaire) }}
      isLast={false}
      action={
        <Button
          label={label}
          accessibilityLabel={`${label} questionnaire`}
          variant="secondary"
          isCompact
          onPress={() => router.push(`/kits/${kit.code}/questionnaire`)}
        />
      }
    />
  );
}

export function KitTimeline({ kit }: { kit: Kit }): ReactNode {
  const stages = buildTimeline(kit, useToday());
  return (
    <Card>
      {stages.map((stage, index) =>
        stage.status === "questionnaire_done" ? (
          <QuestionnaireRow key={stage.status} kit={kit} stage={stage} />
        ) : (
          <StageRow key={stage.status} stage={stage} isLast={index === stages.length - 1} />
        ),
      )}
    </Card>
  );
}
