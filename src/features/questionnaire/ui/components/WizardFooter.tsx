import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";

import { isRetryableError } from "@/shared/api/apiError";
import { ErrorBanner } from "@/shared/ui/Banner";
import { Button } from "@/shared/ui/Button";
import { IconButton } from "@/shared/ui/IconButton";
import { Text } from "@/shared/ui/Text";

import type { Submission } from "../../application/questionnaireQueries";

const SUBMIT_DELAY_MS = 500;

function BackButton(props: { onPress: () => void; isDisabled?: boolean }): ReactNode {
  return <IconButton icon="chevron-back" label="Previous step" variant="secondary" {...props} />;
}

interface StepFooterProps {
  /** The field with the error can be scrolled out of view, so the footer mentions it too. */
  hasErrors: boolean;
  onBack?: () => void;
  onContinue: () => void;
}

export function StepFooter({ hasErrors, onBack, onContinue }: StepFooterProps): ReactNode {
  return (
    <>
      {hasErrors && (
        <Text color="low" className="text-center">
          An answer needs another look.
        </Text>
      )}
      <View className="flex-row items-center gap-3">
        {onBack && <BackButton onPress={onBack} />}
        <Button label="Continue" className="flex-1" onPress={onContinue} />
      </View>
    </>
  );
}

interface ReviewFooterProps {
  submission: Submission;
  onBack: () => void;
  onSubmit: () => void;
}

export function ReviewFooter({ submission, onBack, onSubmit }: ReviewFooterProps): ReactNode {
  const { error, isPending } = submission;
  // Submit replaces Continue, so without a delay a double tap would lock unreviewed answers.
  const [canSubmit, setCanSubmit] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setCanSubmit(true), SUBMIT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <ErrorBanner error={error} onRetry={isRetryableError(error) ? onSubmit : undefined} />
      <View className="flex-row items-center gap-3">
        <BackButton onPress={onBack} isDisabled={isPending} />
        <Button
          label="Submit"
          className="flex-1"
          isDisabled={!canSubmit}
          isBusy={isPending}
          onPress={onSubmit}
        />
      </View>
    </>
  );
}
