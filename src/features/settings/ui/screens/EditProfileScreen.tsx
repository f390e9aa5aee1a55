import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { type Profile, useUpdateProfile } from "@/features/account/application/profileQueries";
import { buildProfileFormSchema } from "@/features/account/domain/profileForm";
import { FormTextField } from "@/shared/ui/FormTextField";

import { ProfileLoader } from "../components/ProfileLoader";
import { SettingsForm } from "../components/SettingsForm";

const TITLE = "Edit profile";

export function EditProfileScreen(): ReactNode {
  return <ProfileLoader title={TITLE}>{(profile) => <Form profile={profile} />}</ProfileLoader>;
}

function Form({ profile }: { profile: Profile }): ReactNode {
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: zodResolver(buildProfileFormSchema(new Date().getUTCFullYear())),
    values: { displayName: profile.displayName ?? "", birthYear: `${profile.birthYear ?? ""}` },
    resetOptions: { keepDirtyValues: true },
  });
  return (
    <SettingsForm
      title={TITLE}
      savedMessage="Profile saved."
      hasChanges={Object.keys(formState.dirtyFields).length > 0}
      mutation={updateProfile}
      onSave={handleSubmit((changes) => updateProfile.mutate(changes))}
    >
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        hint="Shown on Home and on the PDF for your doctor."
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("birthYear")}
      />
      <FormTextField
        control={control}
        name="birthYear"
        label="Year of birth"
        hint="Compared with your Microbiome Age if a kit has no questionnaire."
        placeholder="For example, 1990"
        inputMode="numeric"
      />
    </SettingsForm>
  );
}
