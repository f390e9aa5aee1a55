import { zodResolver } from "@hookform/resolvers/zod";
import keyIllustration from "@lobehub/fluent-emoji-3d/assets/1f511.webp";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { useSetPassword } from "@/features/account/application/accountMutations";
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from "@/features/auth/domain/credentials";
import { FormIntro } from "@/features/auth/ui/components/FormIntro";
import { PasswordField } from "@/features/auth/ui/components/PasswordField";

import { SettingsForm } from "../components/SettingsForm";

const formSchema = z.object({ password: newPasswordSchema });

export function EditPasswordScreen(): ReactNode {
  const setPassword = useSetPassword();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: "" },
  });
  const save = handleSubmit((values) => {
    if (!setPassword.isPending) setPassword.mutate(values);
  });
  return (
    <SettingsForm
      title="Password"
      savedMessage="Password saved."
      hasChanges={formState.isDirty}
      mutation={setPassword}
      onSave={save}
    >
      <FormIntro
        illustration={keyIllustration}
        title="Choose a password"
        message="Saving it signs you out on other devices. Email codes still work."
      />
      <PasswordField
        control={control}
        name="password"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`}
        autoComplete="new-password"
        passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => save()}
      />
    </SettingsForm>
  );
}
