import { zodResolver } from "@hookform/resolvers/zod";
import envelopeIllustration from "@lobehub/fluent-emoji-3d/assets/1f4e7.webp";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { hasErrorCode } from "@/shared/api/apiError";
import { Button } from "@/shared/ui/Button";
import { FormTextField } from "@/shared/ui/FormTextField";
import { FormScreen } from "@/shared/ui/Screen";
import { TitleBar } from "@/shared/ui/TitleBar";

import { useRequestCode } from "../../application/signInMutations";
import { emailSchema, INVALID_EMAIL_MESSAGE } from "../../domain/credentials";
import { FormIntro } from "../components/FormIntro";
import { RequestErrorBanner } from "../components/RequestErrorBanner";
import { EMAIL_INPUT_PROPS } from "../components/emailInputProps";

const formSchema = z.object({ email: emailSchema });

function openCodeScreen({ email }: { email: string }): void {
  router.navigate({ pathname: "/sign-in/code", params: { email } });
}

export function EmailScreen(): ReactNode {
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email },
  });
  const isEmailRejected = hasErrorCode(requestCode.error, "validation_failed");

  const submit = handleSubmit((values) => {
    if (requestCode.isPending) return;
    requestCode.mutate(values.email, { onSuccess: () => openCodeScreen(values) });
  });

  return (
    <FormScreen
      header={<TitleBar title="Sign in" />}
      footer={<Button label="Send code" onPress={submit} isBusy={requestCode.isPending} />}
    >
      <FormIntro
        illustration={envelopeIllustration}
        title="What’s your email?"
        message="We’ll send you a code. If you’re new, it creates your account."
      />
      <RequestErrorBanner error={isEmailRejected ? null : requestCode.error} onRetry={submit} />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        error={isEmailRejected ? INVALID_EMAIL_MESSAGE : undefined}
        autoFocus
        returnKeyType="send"
        onChangeText={requestCode.reset}
        onSubmitEditing={() => submit()}
      />
      <Button label="I already have a code" variant="link" onPress={handleSubmit(openCodeScreen)} />
    </FormScreen>
  );
}
