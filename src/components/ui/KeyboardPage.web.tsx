import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { KeyboardPageProps } from './KeyboardPage.types';

/** A browser makes room for its keyboard by itself, and tells the page nothing to animate. */
export function KeyboardPage({ contentStyle, foot, children }: KeyboardPageProps): ReactElement {
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
        {children}
      </ScrollView>
      {foot}
    </>
  );
}
