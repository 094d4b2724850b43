import { Stack } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '@/theme';
import { presentation, screenLayout } from './stacking';

/** Screens draw their own headers. */
export const PlainStack = memo(function PlainStack(): ReactElement {
  const still = useReducedMotion();
  return (
    <Stack
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        presentation,
        animation: still ? 'none' : 'default',
        contentStyle: { backgroundColor: colors.page },
      }}
    />
  );
});
