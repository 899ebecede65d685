import type { HostInstance, ScrollViewProps } from 'react-native';

import { createContext, useRef } from 'react';
import { ScrollView } from 'react-native';

import { spacing } from '@/assets/theme';

type SetFocusedField = (field: HostInstance | null) => void;

/** Lets a `TextField` tell the enclosing `FormScrollView` that it gained or lost the focus. */
export const FocusedFieldContext = createContext<SetFocusedField | null>(null);

/**
 * Keeps the focused `TextField` in view when the keyboard shrinks the scroll view.
 * `KeyboardAvoidingView` only resizes; it does not scroll.
 */
export function FormScrollView(props: ScrollViewProps) {
  const scrollView = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const focusedField = useRef<HostInstance>(null);

  function setFocusedField(field: HostInstance | null): void {
    focusedField.current = field;
  }

  function revealFocusedField(): void {
    const field = focusedField.current?.getBoundingClientRect();
    const viewport = scrollView.current?.getNativeScrollRef()?.getBoundingClientRect();
    if (!field || !viewport) return;
    const overlap = field.bottom + spacing.gap - viewport.bottom;
    if (overlap > 0) scrollView.current?.scrollTo({ y: scrollOffset.current + overlap });
  }

  return (
    <FocusedFieldContext value={setFocusedField}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        onLayout={revealFocusedField}
        onScroll={({ nativeEvent }) => {
          scrollOffset.current = nativeEvent.contentOffset.y;
        }}
        ref={scrollView}
        scrollEventThrottle={16}
        {...props}
      />
    </FocusedFieldContext>
  );
}
