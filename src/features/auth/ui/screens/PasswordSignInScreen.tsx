import { zodResolver } from "@hookform/resolvers/zod";
import keyIllustration from "@lobehub/fluent-emoji-3d/assets/1f511.webp";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { hasErrorCode } from "@/shared/api/apiError";
import { getErrorMessage } from "@/shared/api/errorMessages";
import { Button } from "@/shared/ui/Button";
import { FormTextField } from "@/shared/ui/FormTextField";
import { FormScreen } from "@/shared/ui/Screen";
import { TitleBar } from "@/shared/ui/TitleBar";

import { useSignIn } from "../../application/signInMutations";
import { emailSchema, INVALID_EMAIL_MESSAGE, passwordSchema } from "../../domain/credentials";
import { FormIntro } from "../components/FormIntro";
import { PasswordField } from "../components/PasswordField";
import { RequestErrorBanner } from "../components/RequestErrorBanner";
import { EMAIL_INPUT_PROPS } from "../components/emailInputProps";

const formSchema = z.object({ email: emailSchema, password: passwordSchema });

export function PasswordSignInScreen(): ReactNode {
  const signIn = useSignIn();
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: "", password: "" },
  });
  const isEmailRejected = hasErrorCode(signIn.error, "validation_failed");
  const isPasswordRejected = hasErrorCode(signIn.error, "invalid_credentials");

  const submit = handleSubmit((values) => {
    if (!signIn.isPending) signIn.mutate(values);
  });

  return (
    <FormScreen
      header={<TitleBar title="Sign in" />}
      footer={<Button label="Sign in" onPress={submit} isBusy={signIn.isPending} />}
    >
      <FormIntro
        illustration={keyIllustration}
        title="Welcome back"
        message="Use the password you set in Settings."
      />
      <RequestErrorBanner
        error={isEmailRejected || isPasswordRejected ? null : signIn.error}
        onRetry={submit}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        error={isEmailRejected ? INVALID_EMAIL_MESSAGE : undefined}
        autoComplete="username"
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={signIn.reset}
        onSubmitEditing={() => setFocus("password")}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        error={isPasswordRejected ? getErrorMessage(signIn.error) : undefined}
        autoComplete="current-password"
        returnKeyType="go"
        onChangeText={signIn.reset}
        onSubmitEditing={() => submit()}
      />
      <Button
        label="Forgotten it? Email me a code"
        variant="link"
        onPress={() =>
          router.replace({ pathname: "/sign-in/email", params: { email: getValues("email") } })
        }
      />
    </FormScreen>
  );
}
