import { type ReactNode, useMemo } from "react";
import { Pressable, ScrollView, View } from "react-native";

import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import { FoodIllustration } from "@/features/foods/ui/components/FoodIllustration";
import { RowCard } from "@/shared/ui/Card";
import { FieldError } from "@/shared/ui/Field";
import { Icon } from "@/shared/ui/Icon";
import { useContentBottomPadding } from "@/shared/ui/Screen";

import { FoodLabel } from "./FoodLabel";
import { describeFoodMarks, getFoodMarks } from "../../domain/foodMarks";
import { itemTextSchema } from "../../domain/itemForm";
import { getTextKey } from "../../domain/shoppingItem";
import { createNameSuggester } from "../../domain/suggestions";

interface SuggestionsProps {
  query: string;
  guide: FoodGuide | undefined;
  onAdd: (text: string) => void;
}

/** Offers the text as typed, then the foods that it could be the start of. */
export function Suggestions({ query, guide, onAdd }: SuggestionsProps): ReactNode {
  const paddingBottom = useContentBottomPadding(false);
  const suggestNames = useMemo(() => guide && createNameSuggester(guide), [guide]);
  const { data: typedText, error } = itemTextSchema.safeParse(query);
  const names = suggestNames?.(query) ?? [];
  const isSuggested = names.some((name) => getTextKey(name) === getTextKey(query));
  const texts = typedText && !isSuggested ? [typedText, ...names] : names;
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <View className="gap-3 px-5 pt-4" style={{ paddingBottom }}>
        {error?.issues[0] && <FieldError message={error.issues[0].message} />}
        {texts.length > 0 && (
          <RowCard>
            {texts.map((text) => {
              const marks = getFoodMarks(text, guide);
              return (
                <Pressable
                  key={text}
                  role="button"
                  aria-label={[`Add ${text}`, ...describeFoodMarks(marks)].join(", ")}
                  onPress={() => onAdd(text)}
                  className="min-h-14 flex-row items-center gap-3 py-2 active:opacity-60"
                >
                  <FoodIllustration ingredient={guide?.findIngredient(text)} size={40} />
                  <FoodLabel text={names.includes(text) ? text : `“${text}”`} marks={marks} />
                  <Icon name="add" size={22} color="accent" />
                </Pressable>
              );
            })}
          </RowCard>
        )}
      </View>
    </ScrollView>
  );
}
