import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, useContext } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Footer } from "./Footer";
import { HeaderGradient } from "./HeaderGradient";
import { useRefreshControl } from "./useRefreshControl";

const CONTENT_BOTTOM_PADDING = 24;

interface ScreenProps {
  /** Fixed on the gradient: a TitleBar, and perhaps a SearchField. */
  header: ReactNode;
  /** Fixed above the home bar and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The padding that keeps the end of scrolling content clear of the home bar. */
export function useContentBottomPadding(hasFooter: boolean): number {
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return CONTENT_BOTTOM_PADDING + (hasFooter || isAboveTabBar ? 0 : bottom);
}

/** The frame of every screen. Use it directly when the content is a FlashList. */
export function Screen({
  header,
  footer,
  children,
  isHeaderRounded = true,
}: ScreenProps & { isHeaderRounded?: boolean }): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <View
        className={`gap-3 overflow-hidden px-5 ${isHeaderRounded ? "rounded-b-header pb-5" : "pb-3"}`}
        style={{ paddingTop: top + 10 }}
      >
        <HeaderGradient />
        {header}
      </View>
      <View className="flex-1">{children}</View>
      {footer ? <Footer>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

interface ScrollScreenProps extends ScreenProps {
  /** Continues the gradient below the header, and scrolls away with the content. */
  hero?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

export function ScrollScreen({
  header,
  hero,
  footer,
  onRefresh,
  children,
}: ScrollScreenProps): ReactNode {
  const paddingBottom = useContentBottomPadding(Boolean(footer));
  const refreshControl = useRefreshControl(onRefresh, hero ? "onHeader" : "accent");
  return (
    <Screen header={header} footer={footer} isHeaderRounded={!hero}>
      {hero ? (
        // Shows when the content is pulled down.
        <View className="absolute inset-x-0 top-0 h-1/2">
          <HeaderGradient />
        </View>
      ) : null}
      <ScrollView
        // Lets a hardware keyboard scroll a screen that has no control in its content.
        tabIndex={0}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow bg-background"
      >
        {hero ? (
          <View className="gap-3 overflow-hidden rounded-b-header px-5 pb-5 pt-1">
            <HeaderGradient />
            {hero}
          </View>
        ) : null}
        <View className="grow gap-3 px-5 pt-4" style={{ paddingBottom }}>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}

interface FormScreenProps extends ScreenProps {
  /** The content starts at the top again when this changes, as between the steps of a form. */
  scrollKey?: string | number;
}

/** A form on a white sheet that rises over the gradient. */
export function FormScreen({ header, footer, scrollKey, children }: FormScreenProps): ReactNode {
  const paddingBottom = useContentBottomPadding(Boolean(footer));
  return (
    <Screen header={header} footer={footer} isHeaderRounded={false}>
      <HeaderGradient />
      <View className="mt-2 flex-1 overflow-hidden rounded-t-sheet bg-surface">
        <ScrollView key={scrollKey} keyboardShouldPersistTaps="handled">
          <View className="gap-4 px-6 pt-7" style={{ paddingBottom }}>
            {children}
          </View>
        </ScrollView>
      </View>
    </Screen>
  );
}
