import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/shared/ui/Button";
import { Text } from "@/shared/ui/Text";

import { useItemActions } from "../../application/useItemActions";
import type { ShoppingItem } from "../../domain/shoppingItem";

export function ListFooter({ items }: { items: ShoppingItem[] }): ReactNode {
  const { deleteItems } = useItemActions();
  const tickedItems = items.filter((item) => item.checked);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text color="textMuted">
        {tickedItems.length.toLocaleString("en-GB")} of {items.length.toLocaleString("en-GB")}{" "}
        ticked
      </Text>
      <Button
        label="Clear ticked"
        variant="link"
        isDisabled={tickedItems.length === 0}
        onPress={() => deleteItems(tickedItems)}
      />
    </View>
  );
}
