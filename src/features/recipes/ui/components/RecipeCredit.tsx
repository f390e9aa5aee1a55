import type { ReactNode } from "react";
import { View } from "react-native";

import type { Schemas } from "@/shared/api/types";
import { openLink } from "@/shared/services/useOpenWebsite";
import { Button } from "@/shared/ui/Button";
import { Text } from "@/shared/ui/Text";

import { formatLicence } from "../../domain/recipeText";

export function RecipeCredit({ credit }: { credit: Schemas["RecipeCredit"] }): ReactNode {
  const { author, url, licence } = credit;
  return (
    <View className="items-start gap-0.5 rounded-tile bg-background px-3.5 py-3">
      {author && <Text>Recipe by {author}</Text>}
      {licence && (
        <Text variant="caption" color="textMuted">
          Licence: {formatLicence(licence)}
        </Text>
      )}
      {url && (
        <Button
          label="View the original"
          icon="open-outline"
          variant="link"
          isCompact
          className="-mb-2 -ml-1"
          onPress={() => openLink(url)}
        />
      )}
    </View>
  );
}
