import type { ReactElement } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { KeyboardPageProps } from './KeyboardPage.types';

/** A scrolling form that keeps its focused field, and the bar at its foot, above the keyboard. */
export function KeyboardPage({
  clearance,
  contentStyle,
  foot,
  children,
}: KeyboardPageProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={clearance}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>{foot}</KeyboardStickyView>
    </>
  );
}
