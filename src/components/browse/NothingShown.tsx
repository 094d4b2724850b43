import type { ReactElement } from 'react';
import { AddFromSearchButton } from '@/components/capture/AddFromSearchButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { NO_FILTERS } from '@/domain/browse/filters';
import { findMatches } from '@/domain/browse/pipeline';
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

/** A view's empty state. It mentions the search and the filters only if they hide a wish. */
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
  const search = view.query.search.trim();
  return (
    <EmptyState
      icon="search"
      title="No wishes match"
      text="Try other words, another tab or fewer filters."
      action="Clear filters"
      onPress={() => clearUntilSomethingMatches(view)}
    >
      {search !== '' && <AddFromSearchButton search={search} listId={view.viewId} />}
    </EmptyState>
  );
}

/** Clears the search. The filters and the tab are reset only if there is still nothing to show. */
function clearUntilSomethingMatches(view: Browsing): void {
  view.setSearch('');
  if (findMatches(view.wishes, { ...view.query, search: '' }).counts[view.query.tab] > 0) return;
  view.setFilters(NO_FILTERS);
  view.setTab('all');
}
