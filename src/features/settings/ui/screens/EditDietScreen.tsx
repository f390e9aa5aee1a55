import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { type Profile, useUpdateProfile } from "@/features/account/application/profileQueries";
import { DIET_LABELS, DIET_TYPES } from "@/features/foods/domain/labels";
import type { DietType } from "@/features/foods/domain/types";
import { AllergyPicker, type AllergySelection } from "@/features/foods/ui/components/AllergyPicker";
import { OptionCard } from "@/shared/ui/OptionCard";
import { SectionHeading } from "@/shared/ui/SectionHeading";
import { Text } from "@/shared/ui/Text";

import { ProfileLoader } from "../components/ProfileLoader";
import { SettingsForm } from "../components/SettingsForm";

const TITLE = "Diet and allergies";

export function EditDietScreen(): ReactNode {
  return <ProfileLoader title={TITLE}>{(profile) => <Form profile={profile} />}</ProfileLoader>;
}

function Form({ profile }: { profile: Profile }): ReactNode {
  const updateProfile = useUpdateProfile();
  // Only what was edited is sent, so a new diet never overwrites allergies from another device.
  const [dietType, setDietType] = useState<DietType>();
  const [selection, setSelection] = useState<AllergySelection>();
  return (
    <SettingsForm
      title={TITLE}
      savedMessage="Diet and allergies saved."
      hasChanges={dietType !== undefined || selection !== undefined}
      mutation={updateProfile}
      onSave={() => updateProfile.mutate({ dietType, ...selection })}
    >
      <SectionHeading title="Your diet" />
      <View role="radiogroup" aria-label="Your diet" className="gap-2">
        {DIET_TYPES.map((option) => (
          <OptionCard
            key={option}
            role="radio"
            label={DIET_LABELS[option]}
            isSelected={option === (dietType ?? profile.dietType)}
            onPress={() => setDietType(option)}
          />
        ))}
      </View>
      <View className="gap-1">
        <SectionHeading title="Your allergies" />
        <Text color="textMuted">We never suggest these, whatever their score.</Text>
      </View>
      <AllergyPicker value={selection ?? profile} onChange={setSelection} />
    </SettingsForm>
  );
}
