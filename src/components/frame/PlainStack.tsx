import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '@/theme';

/** Screens draw their own headers. */
export function PlainStack(): ReactElement {
  const still = useReducedMotion();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: still ? 'none' : 'default',
        contentStyle: { backgroundColor: colors.page },
      }}
    />
  );
}
