import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";

import { Banner } from "@/shared/ui/Banner";
import { FormScreen } from "@/shared/ui/Screen";
import { playSuccessHaptic } from "@/shared/ui/haptics";

import { AnswerList } from "./AnswerList";
import { StepHeading } from "./StepHeading";
import { ReviewFooter, StepFooter } from "./WizardFooter";
import { type DraftStatus, WizardHeader } from "./WizardHeader";
import {
  type Questionnaire,
  type Submission,
  useSaveDraft,
} from "../../application/questionnaireQueries";
import type { DeviceDraftState } from "../../application/useDeviceDraft";
import { answersSchema, findAnswerErrors, toDraftAnswers } from "../../domain/answers";
import { toFormValues } from "../../domain/formValues";
import {
  findFirstIncompleteIndex,
  isStepComplete,
  REVIEW_INDEX,
  type Step,
  STEPS,
} from "../../domain/steps";
import { STEP_VIEWS } from "../steps/stepViews";
import { useAndroidBack } from "../useAndroidBack";

interface QuestionnaireWizardProps {
  questionnaire: Questionnaire;
  draft: DeviceDraftState;
  submission: Submission;
  onClose: () => void;
}

export function QuestionnaireWizard({
  questionnaire,
  draft,
  submission,
  onClose,
}: QuestionnaireWizardProps): ReactNode {
  const serverDraft = useSaveDraft(questionnaire.kitCode);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const [isReturningToReview, setIsReturningToReview] = useState(false);
  const values = { ...toFormValues(questionnaire.answers), ...draft.edits };
  const answers = toDraftAnswers(values);
  const step = STEPS[draft.stepIndex];
  const isPrefilled = questionnaire.updatedAt === null && "age" in questionnaire.answers;

  function openStep(stepIndex: number, { fromReview = false } = {}): void {
    setAreErrorsVisible(false);
    setIsReturningToReview(fromReview);
    draft.setStepIndex(stepIndex);
  }

  function completeStep(currentStep: Step): void {
    Keyboard.dismiss();
    if (!isStepComplete(currentStep, answers)) return setAreErrorsVisible(true);
    serverDraft.mutate(answers);
    openStep(isReturningToReview ? REVIEW_INDEX : draft.stepIndex + 1);
  }

  function submitAnswers(): void {
    const result = answersSchema.safeParse(values);
    if (!result.success) {
      openStep(findFirstIncompleteIndex(answers), { fromReview: true });
      setAreErrorsVisible(true);
      return;
    }
    submission.mutate(result.data, {
      onSuccess() {
        playSuccessHaptic();
        onClose();
      },
    });
  }

  function getDraftStatus(): DraftStatus {
    if (draft.hasWriteFailed) return "notSaved";
    if (serverDraft.isError) return "savedOnDevice";
    const hasEdits = Object.keys(draft.edits).length > 0;
    return hasEdits || questionnaire.updatedAt !== null ? "saved" : "empty";
  }

  const previousIndex = isReturningToReview ? REVIEW_INDEX : draft.stepIndex - 1;
  const canGoBack = previousIndex >= 0;
  const openPreviousStep = (): void => openStep(previousIndex);
  useAndroidBack(canGoBack ? openPreviousStep : undefined);

  function renderStep({ id, question, hint, requiredAnswers }: Step): ReactNode {
    const { illustration, Fields } = STEP_VIEWS[id];
    const errors = areErrorsVisible ? findAnswerErrors(values, requiredAnswers) : {};
    return (
      <>
        <StepHeading title={question} hint={hint} illustration={illustration} />
        {isPrefilled && draft.stepIndex === 0 && (
          <Banner message="We’ve filled in your last answers. Update any that have changed." />
        )}
        <Fields values={values} errors={errors} onEdit={draft.editValues} />
      </>
    );
  }

  return (
    <FormScreen
      scrollKey={draft.stepIndex}
      header={
        <WizardHeader
          stepIndex={draft.stepIndex}
          draftStatus={getDraftStatus()}
          onClose={onClose}
        />
      }
      footer={
        step ? (
          <StepFooter
            hasErrors={areErrorsVisible && !isStepComplete(step, answers)}
            onBack={canGoBack ? openPreviousStep : undefined}
            onContinue={() => completeStep(step)}
          />
        ) : (
          <ReviewFooter
            submission={submission}
            onBack={openPreviousStep}
            onSubmit={submitAnswers}
          />
        )
      }
    >
      {step ? (
        renderStep(step)
      ) : (
        <>
          <StepHeading
            title="Check your answers"
            hint="Tap one to change it. Submitting locks them."
          />
          <AnswerList
            values={values}
            onSelectStep={(stepIndex) => openStep(stepIndex, { fromReview: true })}
          />
        </>
      )}
    </FormScreen>
  );
}
