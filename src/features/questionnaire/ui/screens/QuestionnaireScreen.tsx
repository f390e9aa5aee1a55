import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { formatDate } from "@/shared/format/dates";
import { ConnectionBanner } from "@/shared/sync/ConnectionBanner";
import { Banner } from "@/shared/ui/Banner";
import { Button } from "@/shared/ui/Button";
import { ErrorState } from "@/shared/ui/EmptyState";
import { FormScreen } from "@/shared/ui/Screen";
import { Skeleton, SkeletonBlock } from "@/shared/ui/Skeleton";
import { TitleBar } from "@/shared/ui/TitleBar";

import {
  type Questionnaire,
  type Submission,
  useQuestionnaire,
  useSubmitQuestionnaire,
} from "../../application/questionnaireQueries";
import { useDeviceDraft } from "../../application/useDeviceDraft";
import { toFormValues } from "../../domain/formValues";
import { AnswerList } from "../components/AnswerList";
import { QuestionnaireWizard } from "../components/QuestionnaireWizard";

function LoadingView(): ReactNode {
  return (
    <FormScreen header={<TitleBar title="Questionnaire" />}>
      <Skeleton className="items-center gap-4">
        <SkeletonBlock className="h-20 w-20 rounded-full" />
        <SkeletonBlock className="h-7 w-3/5 rounded-full" />
        <SkeletonBlock className="mt-6 h-14 w-full rounded-tile" />
        <SkeletonBlock className="h-14 w-full rounded-tile" />
      </Skeleton>
    </FormScreen>
  );
}

function ErrorView(props: { error: unknown; onRetry: () => void }): ReactNode {
  return (
    <FormScreen header={<TitleBar title="Questionnaire" />}>
      <ErrorState {...props} />
    </FormScreen>
  );
}

function SubmittedView({ questionnaire }: { questionnaire: Questionnaire }): ReactNode {
  const { answers, submittedAt } = questionnaire;
  return (
    <FormScreen header={<TitleBar title="Your answers" />}>
      <ConnectionBanner />
      {submittedAt && (
        <Banner
          icon="lock-closed-outline"
          message={`Submitted on ${formatDate(submittedAt)}. These answers are locked.`}
        />
      )}
      <AnswerList values={toFormValues(answers)} />
      <Button
        label="Change diet or allergies in Settings"
        variant="link"
        isCompact
        onPress={() => router.push("/settings")}
      />
    </FormScreen>
  );
}

function DraftView(props: { questionnaire: Questionnaire; submission: Submission }): ReactNode {
  const { data: draft, error, refetch } = useDeviceDraft(props.questionnaire);
  if (!draft && error) return <ErrorView error={error} onRetry={refetch} />;
  if (!draft) return <LoadingView />;
  return (
    <QuestionnaireWizard
      {...props}
      draft={draft}
      onClose={() => router.dismissTo(`/kits/${props.questionnaire.kitCode}`)}
    />
  );
}

export function QuestionnaireScreen(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const { data: questionnaire, error, refetch } = useQuestionnaire(code);
  const submission = useSubmitQuestionnaire(code);

  if (!questionnaire && error) return <ErrorView error={error} onRetry={refetch} />;
  if (!questionnaire) return <LoadingView />;

  // The wizard stays on screen from Submit until the screen has closed.
  const isClosing = submission.isPending || submission.isSuccess;
  if (questionnaire.submitted && !isClosing) return <SubmittedView questionnaire={questionnaire} />;
  return <DraftView key={code} questionnaire={questionnaire} submission={submission} />;
}
