import { Stack } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '@/theme';
import { presentation, screenLayout } from './stacking';

/** From iOS 26 the back swipe starts anywhere on a screen. On these it stays at the edge. */
const ROUTES_WITH_SWIPES = ['list/[id]'];

/** Screens draw their own headers. */
export const PlainStack = memo(function PlainStack(): ReactElement {
  const reducedMotion = useReducedMotion();
  return (
    <Stack
      screenLayout={screenLayout}
      screenOptions={({ route }) => ({
        headerShown: false,
        presentation,
        animation: reducedMotion ? 'none' : 'default',
        contentStyle: { backgroundColor: colors.page },
        fullScreenGestureEnabled: ROUTES_WITH_SWIPES.includes(route.name) ? false : undefined,
      })}
    />
  );
});
