import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Profile } from "@/features/account/application/profileQueries";
import { ALLERGEN_LABELS, DIET_LABELS } from "@/features/foods/domain/labels";
import { capitalize } from "@/shared/format/text";
import { Badge } from "@/shared/ui/Badge";
import { Button } from "@/shared/ui/Button";
import { Card } from "@/shared/ui/Card";
import { Text } from "@/shared/ui/Text";

const NOT_SET = "Not set";

export function ProfileCards({ profile }: { profile: Profile }): ReactNode {
  const allergyLabels = [
    ...profile.allergies.map((allergen) => ALLERGEN_LABELS[allergen]),
    ...profile.excludedFoods.map(capitalize),
  ];
  return (
    <>
      <EditableCard title="Profile" href="/settings/profile">
        <View className="flex-row flex-wrap gap-2">
          <Detail label="Name">
            <Text variant="subheading">{profile.displayName ?? NOT_SET}</Text>
          </Detail>
          <Detail label="Year of birth">
            <Text variant="subheading">{profile.birthYear ?? NOT_SET}</Text>
          </Detail>
        </View>
      </EditableCard>
      <EditableCard title="Diet and allergies" href="/settings/diet">
        <Detail label="Diet">
          <Text variant="subheading">
            {profile.dietType ? DIET_LABELS[profile.dietType] : NOT_SET}
          </Text>
        </Detail>
        <Detail label="Allergies and excluded foods">
          <View className="flex-row flex-wrap gap-1.5 pt-0.5">
            {allergyLabels.length === 0 && <Text variant="subheading">None</Text>}
            {allergyLabels.map((label, index) => (
              <Badge key={index} label={label} tone="low" icon="ban-outline" />
            ))}
          </View>
        </Detail>
      </EditableCard>
    </>
  );
}

interface EditableCardProps {
  title: string;
  href: string;
  children: ReactNode;
}

function EditableCard({ title, href, children }: EditableCardProps): ReactNode {
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <Text variant="subheading" weight="semibold" role="heading" className="flex-1">
          {title}
        </Text>
        <Button
          label="Edit"
          accessibilityLabel={`Edit ${title.toLowerCase()}`}
          variant="link"
          isCompact
          className="-my-2 min-w-11"
          onPress={() => router.navigate(href)}
        />
      </View>
      {children}
    </Card>
  );
}

function Detail({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View className="max-w-full grow gap-0.5 rounded-tile bg-background px-3.5 py-2.5">
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      {children}
    </View>
  );
}
