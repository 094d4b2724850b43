import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Status } from '@/domain/types';
import type { Browsing } from './useBrowse';
import { STATUS_ICONS } from './statusIcons';

const EMPTY_TABS: Record<Status, { title: string; text: string }> = {
  wanted: {
    title: 'Nothing is wanted',
    text: 'Wishes that you mean to buy stand here.',
  },
  considering: {
    title: 'Nothing is being considered',
    text: "Set a wish to Considering while you aren't sure.",
  },
  purchased: {
    title: 'Nothing is purchased',
    text: 'Mark a wish purchased, and what you paid adds up here.',
  },
  paused: {
    title: 'Nothing is paused',
    text: 'Pause a wish to cool off without deleting it.',
  },
};

/** Blames the search and the filters only where they hide something. */
export function NothingShown({ view }: { view: Browsing }): ReactElement {
  const { tab } = view.query;
  if (tab !== 'all' && view.entries.length === view.wishes.length) {
    return (
      <EmptyState
        icon={STATUS_ICONS[tab]}
        {...EMPTY_TABS[tab]}
        action="Show all"
        onPress={() => view.setTab('all')}
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      title="No wishes match"
      text="Try other words, another tab or fewer filters."
      action="Clear filters"
      onPress={view.clear}
    />
  );
}
