import { useEffect, useRef, type PropsWithChildren, type ReactNode } from "react";
import {
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  TextInput,
  View
} from "react-native";
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView
} from "react-native-gesture-handler";
import { KeyboardAvoidingView, useKeyboardState } from "react-native-keyboard-controller";
import { Portal } from "react-native-paper";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook } from "@/theme/styles";
import { CONTENT_COLUMN, SCREEN_PADDING } from "@/theme/tokens";

import { IconButton } from "../controls/IconButton";
import { useModalRegistration } from "../feedback/useModalRegistration";
import { Row, Stack } from "../layout/Stack";
import { Text } from "../Text";
import { useBackButton } from "../useBackButton";
import { useLayoutSize } from "../useLayoutSize";

const ENTER_OFFSET = 64;
const DISMISS_DISTANCE = 80;
const SETTLE_ANIMATION = { duration: 140 };
/** Leaves room for the hint or error below a focused input. */
const INPUT_CLEARANCE = 32;

export interface SheetProps {
  title: string;
  /** Stays visible above the keyboard while `children` scroll. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet, open while mounted. It renders in-tree: a native Modal would cover the lock. */
export function Sheet(props: SheetProps): ReactNode {
  return (
    <Portal>
      <GestureHandlerRootView>
        <SheetPanel {...props} />
      </GestureHandlerRootView>
    </Portal>
  );
}

function SheetPanel({ title, footer, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTER_OFFSET);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }]
  }));

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onChange(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, SETTLE_ANIMATION));
      if (translationY > DISMISS_DISTANCE) onClose();
    });

  useEffect(() => {
    Keyboard.dismiss();
    offset.set(withTiming(0, SETTLE_ANIMATION));
  }, [offset]);

  useBackButton(onClose);
  useModalRegistration();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the panel already pads.
      keyboardVerticalOffset={-insets.bottom}
      role="dialog"
      aria-modal
      // React Native's View does not translate `aria-modal`.
      accessibilityViewIsModal
      onAccessibilityEscape={() => onClose()}
      aria-label={title}
      style={[styles.container, { paddingTop: insets.top + 16 }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <Animated.View
        style={[styles.panel, { paddingBottom: insets.bottom }, animatedStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View style={styles.header}>
            <View style={styles.handle} />
            <Row>
              <Text
                role="heading"
                variant="section"
                numberOfLines={1}
                style={styles.title}
              >
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </Row>
          </View>
        </GestureDetector>
        <SheetScrollView>
          <Stack style={styles.section}>{children}</Stack>
        </SheetScrollView>
        {footer ? (
          <Stack gap={8} style={styles.section}>
            {footer}
          </Stack>
        ) : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/**
 * Keeps the focused input in view while the keyboard shrinks the panel. KeyboardAwareScrollView
 * assumes a fixed frame, so inside KeyboardAvoidingView it would count the keyboard twice.
 */
function SheetScrollView({ children }: PropsWithChildren): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const [{ height: viewportHeight }, handleLayout] = useLayoutSize();
  const focusedInputTag = useKeyboardState(({ isVisible, target }) =>
    isVisible ? target : null
  );

  useEffect(() => {
    if (focusedInputTag === null || viewportHeight === 0 || !contentRef.current) return;
    // The callback does not run for an input outside `contentRef`, such as another sheet's.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minOffset = Math.min(top, top + height + INPUT_CLEARANCE - viewportHeight);
        if (scrollOffsetRef.current < minOffset)
          scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
      }
    );
  }, [focusedInputTag, viewportHeight]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      // On iOS, bouncing content that fits would take vertical drags from the time dial.
      alwaysBounceVertical={false}
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { flex: 1, justifyContent: "flex-end", overflow: "hidden" },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
  panel: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    backgroundColor: palette.card
  },
  header: { paddingLeft: SCREEN_PADDING, paddingRight: 8 },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: 8,
    borderRadius: 2,
    backgroundColor: palette.outline
  },
  title: { flex: 1 },
  section: { paddingHorizontal: SCREEN_PADDING, paddingTop: 2, paddingBottom: 14 }
}));
