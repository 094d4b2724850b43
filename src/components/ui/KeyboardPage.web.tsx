import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { KeyboardPageProps } from './KeyboardPage.types';

/** A browser makes room for its keyboard by itself. */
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
