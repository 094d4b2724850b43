import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';
import { useWishesReady } from '@/hooks/library/useLibrary';
import { goHome } from '@/services/navigation';

/**
 * Shown when a wish, list or page does not exist. It waits for the wishes to load before it says
 * so.
 */
export function NotFound({ what }: { what: 'Wish' | 'List' | 'Page' }): ReactElement {
  const ready = useWishesReady();
  return (
    <Screen>
      {ready ? (
        <EmptyState
          icon="help-outline"
          title={`${what} not found`}
          text="It may have been deleted."
          action="Back to lists"
          onPress={goHome}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
