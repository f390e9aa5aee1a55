import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import { CheckMark } from "@/shared/ui/CheckMark";
import { IconButton } from "@/shared/ui/IconButton";
import { playSelectionHaptic } from "@/shared/ui/haptics";

import { FoodLabel } from "./FoodLabel";
import type { ItemActions } from "../../application/useItemActions";
import { describeFoodMarks, getFoodMarks } from "../../domain/foodMarks";

// The item is passed as primitives, because each queued change rebuilds the item objects.
interface ItemRowProps {
  id: string;
  text: string;
  amounts: string;
  isChecked: boolean;
  isFirst: boolean;
  isLast: boolean;
  guide: FoodGuide | undefined;
  onUpdate: ItemActions["updateItem"];
  onEdit: (id: string) => void;
}

export const ItemRow = memo(function ItemRow({
  id,
  text,
  amounts,
  isChecked,
  isFirst,
  isLast,
  guide,
  onUpdate,
  onEdit,
}: ItemRowProps): ReactNode {
  const marks = getFoodMarks(text, guide);
  const cornerClass = `${isFirst ? "rounded-t-card border-t" : ""} ${isLast ? "mb-2 rounded-b-card border-b" : ""}`;
  return (
    <View className={`border-x border-border bg-surface pl-4 pr-1.5 ${cornerClass}`}>
      <View className="flex-row items-center gap-1">
        <Pressable
          role="checkbox"
          aria-checked={isChecked}
          aria-label={[text, amounts, ...describeFoodMarks(marks)].filter(Boolean).join(", ")}
          onPress={() => {
            playSelectionHaptic();
            onUpdate(id, { checked: !isChecked });
          }}
          className="min-h-14 flex-1 flex-row items-center gap-3 py-2.5 active:opacity-60"
        >
          <CheckMark isChecked={isChecked} isRound />
          <FoodLabel text={text} amounts={amounts} marks={marks} isChecked={isChecked} />
        </Pressable>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Edit or delete ${text}`}
          onPress={() => onEdit(id)}
        />
      </View>
      {!isLast && <View className="mr-2.5 h-px bg-border" />}
    </View>
  );
});
