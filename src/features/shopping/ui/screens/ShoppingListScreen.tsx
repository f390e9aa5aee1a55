import { setStringAsync } from "expo-clipboard";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { useNewestFoodGuide } from "@/features/reports/application/useNewestFoodGuide";
import { ConnectionBanner } from "@/shared/sync/ConnectionBanner";
import { Banner } from "@/shared/ui/Banner";
import { Divider } from "@/shared/ui/Card";
import { IconButton } from "@/shared/ui/IconButton";
import { Screen } from "@/shared/ui/Screen";
import { SearchField } from "@/shared/ui/SearchField";
import { TitleBar } from "@/shared/ui/TitleBar";
import { playSelectionHaptic } from "@/shared/ui/haptics";
import { showToast } from "@/shared/ui/toastStore";

import { useShoppingList } from "../../application/shoppingQueries";
import { useAddToShoppingList } from "../../application/useAddToShoppingList";
import { itemTextSchema } from "../../domain/itemForm";
import { formatListText } from "../../domain/sections";
import type { ShoppingItem } from "../../domain/shoppingItem";
import { EditItemSheet } from "../components/EditItemSheet";
import { ItemList } from "../components/ItemList";
import { ListFooter } from "../components/ListFooter";
import { ListPlaceholder } from "../components/ListPlaceholder";
import { Suggestions } from "../components/Suggestions";

async function copyList(items: ShoppingItem[]): Promise<void> {
  const isCopied = await setStringAsync(formatListText(items)).catch(() => false);
  showToast({ message: isCopied ? "List copied" : "We couldn’t copy your list." });
}

export function ShoppingListScreen(): ReactNode {
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  const list = useShoppingList();
  const guide = useNewestFoodGuide();
  const { addText } = useAddToShoppingList();
  const [query, setQuery] = useState("");
  const [editedId, setEditedId] = useState<string>();
  const items = list.data ?? [];
  const editedItem = items.find(({ id, aliasIds }) => [id, ...aliasIds].includes(editedId ?? ""));
  const isTyping = query.trim() !== "";

  function addItem(text: string): void {
    const { data: validText } = itemTextSchema.safeParse(text);
    if (!validText) return;
    addText(validText);
    setQuery("");
    playSelectionHaptic();
    showToast({ message: `Added ${validText}` });
  }

  const header = (
    <>
      <TitleBar
        title="Shopping list"
        actions={
          <IconButton
            icon="copy-outline"
            label="Copy list"
            variant="header"
            isDisabled={items.length === 0}
            onPress={() => copyList(items)}
          />
        }
      />
      <SearchField
        label="Add an item"
        icon="add"
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => addItem(query)}
        autoFocus={focus === "input"}
        returnKeyType="done"
        // The keyboard stays open for the next item, and closes when Done is pressed on no text.
        submitBehavior={isTyping ? "submit" : "blurAndSubmit"}
      />
    </>
  );
  const banners = (
    <View className="gap-2 pt-3">
      <ConnectionBanner />
      {Boolean(guide.error) && (
        <Banner
          tone="moderate"
          message="Scores and allergy warnings didn’t load."
          action={{ label: "Retry", onPress: guide.refetch }}
        />
      )}
    </View>
  );

  return (
    <Screen header={header} footer={items.length > 0 && !isTyping && <ListFooter items={items} />}>
      {isTyping && <Suggestions query={query} guide={guide.data} onAdd={addItem} />}
      {!isTyping && items.length === 0 && <ListPlaceholder list={list} />}
      {!isTyping && items.length > 0 && (
        <>
          <ItemList
            items={items}
            guide={guide.data}
            header={banners}
            onEdit={setEditedId}
            onRefresh={list.refetch}
          />
          <Divider />
        </>
      )}
      {editedItem && (
        <EditItemSheet
          item={editedItem}
          guide={guide.data}
          onClose={() => setEditedId(undefined)}
        />
      )}
    </Screen>
  );
}
