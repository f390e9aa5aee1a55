import mailboxIllustration from "@lobehub/fluent-emoji-3d/assets/1f4ec.webp";
import { Redirect, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { hasErrorCode } from "@/shared/api/apiError";
import { getErrorMessage } from "@/shared/api/errorMessages";
import { Banner } from "@/shared/ui/Banner";
import { Button } from "@/shared/ui/Button";
import { FormScreen } from "@/shared/ui/Screen";
import { TitleBar } from "@/shared/ui/TitleBar";

import { useRequestCode, useSignIn } from "../../application/signInMutations";
import { useCountdown } from "../../application/useCountdown";
import { CODE_LENGTH } from "../../domain/credentials";
import { CodeField } from "../components/CodeField";
import { FormIntro } from "../components/FormIntro";
import { RequestErrorBanner } from "../components/RequestErrorBanner";

const RESEND_DELAY_SECONDS = 30;

export function CodeScreen(): ReactNode {
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  const [code, setCode] = useState("");
  const signIn = useSignIn();
  const requestCode = useRequestCode();
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);
  const isCodeRejected = hasErrorCode(signIn.error, "invalid_verification_code");
  if (!email) return <Redirect href="/sign-in/email" />;

  function verifyCode(verificationCode = code): void {
    requestCode.reset();
    signIn.mutate({ email, verificationCode });
  }

  function changeCode(nextCode: string): void {
    if (signIn.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) verifyCode(nextCode);
    else signIn.reset();
  }

  function resendCode(): void {
    signIn.reset();
    requestCode.mutate(email, {
      onSuccess() {
        setCode("");
        restart();
      },
    });
  }

  return (
    <FormScreen
      header={<TitleBar title="Sign in" />}
      footer={
        <Button
          label="Sign in"
          onPress={verifyCode}
          isDisabled={code.length < CODE_LENGTH}
          isBusy={signIn.isPending}
        />
      }
    >
      <FormIntro
        illustration={mailboxIllustration}
        title="Check your email"
        message={`Enter the code we sent to ${email}`}
      />
      <RequestErrorBanner error={isCodeRejected ? null : signIn.error} onRetry={verifyCode} />
      <RequestErrorBanner error={requestCode.error} onRetry={resendCode} />
      {requestCode.isSuccess && (
        <Banner message="We sent a new code. Earlier ones no longer work." isAlert />
      )}
      <CodeField
        code={code}
        error={isCodeRejected ? getErrorMessage(signIn.error) : undefined}
        onChange={changeCode}
      />
      <Button
        label={
          remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : "Send a new code"
        }
        variant="link"
        onPress={resendCode}
        isDisabled={remainingSeconds > 0 || signIn.isPending}
        isBusy={requestCode.isPending}
      />
    </FormScreen>
  );
}
