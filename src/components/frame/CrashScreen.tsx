import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="bandage-outline"
        title="Something went wrong"
        text="Your wishes are safe on this device."
        action="Try again"
        onPress={retry}
      />
    </Screen>
  );
}
