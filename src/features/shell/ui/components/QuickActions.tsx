import seedlingIllustration from "@lobehub/fluent-emoji-3d/assets/1f331.webp";
import smileIllustration from "@lobehub/fluent-emoji-3d/assets/1f642.webp";
import cartIllustration from "@lobehub/fluent-emoji-3d/assets/1f6d2.webp";
import testTubeIllustration from "@lobehub/fluent-emoji-3d/assets/1f9ea.webp";
import { LinearGradient } from "expo-linear-gradient";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { Pressable } from "react-native";

import { shadows, usePalette } from "@/shared/theme/theme";
import { Icon } from "@/shared/ui/Icon";
import { IllustrationTile } from "@/shared/ui/Illustration";
import { Row } from "@/shared/ui/Row";
import { Sheet } from "@/shared/ui/Sheet";

const ACTIONS = [
  {
    title: "Check in",
    subtitle: "How is your gut today?",
    illustration: smileIllustration,
    href: "/journal/check-in",
  },
  {
    title: "Log plants",
    subtitle: "Add to this week’s count",
    illustration: seedlingIllustration,
    href: "/journal/plants",
  },
  {
    title: "Add to shopping list",
    subtitle: "A food, or anything else",
    illustration: cartIllustration,
    href: "/shopping?focus=input",
  },
  {
    title: "Link a kit",
    subtitle: "Scan or type its code",
    illustration: testTubeIllustration,
    href: "/kits/link",
  },
];

export function QuickActions(): ReactNode {
  const { primary, primaryDeep } = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Quick actions"
        onPress={() => setIsOpen(true)}
        className="mx-1 mt-2 h-[52px] w-[52px] rounded-full active:opacity-80"
        style={{ boxShadow: shadows.raised }}
      >
        <LinearGradient
          colors={[primary, primaryDeep]}
          style={{ flex: 1, alignItems: "center", justifyContent: "center", borderRadius: 26 }}
        >
          <Icon name="add" size={28} color="onPrimary" />
        </LinearGradient>
      </Pressable>
      {isOpen && (
        <Sheet title="Quick actions" onClose={() => setIsOpen(false)}>
          {ACTIONS.map(({ title, subtitle, illustration, href }) => (
            <Row
              key={href}
              title={title}
              subtitle={subtitle}
              leading={<IllustrationTile source={illustration} />}
              onPress={() => {
                setIsOpen(false);
                router.push(href);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
