import { useFocusEffect } from 'expo-router';
import { memo, useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import useLatestCallback from 'use-latest-callback';
import { AddWishSheet } from '@/components/capture/AddWishSheet';
import { NotFound } from '@/components/ui/NotFound';
import { BudgetBar } from '@/components/lists/BudgetBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import type { Tab } from '@/domain/browse/orders';
import { namesStatuses } from '@/domain/browse/pipeline';
import { ALL_WISHES } from '@/domain/library/lists';
import type { Wish, Wishlist } from '@/domain/types';
import { useBrowse } from './useBrowse';
import { useList, useWishesReady } from '@/hooks/library/useLibrary';
import { stopSelecting, useSelectionStore } from '@/stores/screen/selectionStore';
import { sizes, spacing } from '@/theme';
import { SelectionBar } from './selection/SelectionBar';
import { SelectionHeading } from './selection/SelectionHeading';
import { StatusTabs } from './StatusTabs';
import { FilterButton, LayoutButton, MenuButton, SortButton } from './ToolbarButtons';
import { CurrencyNote, Totals } from './Totals';
import { ViewHeading } from './ViewHeading';
import { WishCollection, type CollectionHandle } from './WishCollection';
import { WishMenu } from './WishMenu';

// Memoised, because the router renders every route again on each navigation.
export const WishlistView = memo(function WishlistView({
  viewId,
}: {
  viewId: string;
}): ReactElement {
  const ready = useWishesReady();
  const list = useList(viewId);
  if (!ready || (!list && viewId !== ALL_WISHES)) return <NotFound what="List" />;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <LoadedView key={viewId} list={list} />
    </KeyboardAvoidingView>
  );
});

/** With no list, it is All wishes. */
function LoadedView({ list }: { list?: Wishlist }): ReactElement {
  const { id: viewId, name } = list ?? { id: ALL_WISHES, name: 'All wishes' };
  const view = useBrowse(viewId);
  const { setTab, query } = view;
  const { tab, filters } = query;
  const selecting = useSelectionStore(({ ticked }) => ticked !== null);
  const [searchHidden, setSearchHidden] = useState(false);
  const [menuFor, setMenuFor] = useState<Wish | null>(null);
  const collection = useRef<CollectionHandle>(null);
  const searchBox = useRef<TextInput>(null);
  useFocusEffect(useCallback(() => stopSelecting, []));
  const chooseTab = useLatestCallback((chosen: Tab) =>
    chosen === tab ? collection.current?.scrollToTop() : setTab(chosen)
  );

  if (view.wishes.length === 0) {
    return (
      <Screen>
        <ViewHeading viewId={viewId} name={name}>
          {list && <MenuButton list={list} view={view} />}
        </ViewHeading>
        <BudgetBar listId={viewId} />
        <FirstWish listId={viewId} />
      </Screen>
    );
  }

  const showSearch = (): void => {
    collection.current?.scrollToTop();
    searchBox.current?.focus();
  };

  return (
    <Screen>
      {selecting ? (
        <SelectionHeading view={view}>
          <LayoutButton />
        </SelectionHeading>
      ) : (
        <ViewHeading viewId={viewId} name={name} compact={searchHidden}>
          {searchHidden && <IconButton icon="search" label="Go to search" onPress={showSearch} />}
          <FilterButton wishes={view.wishes} filters={filters} setFilters={view.setFilters} />
          <LayoutButton />
          <MenuButton list={list} view={view} />
        </ViewHeading>
      )}
      <StatusTabs tab={tab} counts={view.counts} onChoose={chooseTab} />
      <WishCollection
        ref={collection}
        view={view}
        onMenu={setMenuFor}
        onScrolled={(offset) => setSearchHidden(offset > sizes.touch)}
        header={
          <View style={styles.header}>
            <View style={styles.tools}>
              <SearchBox
                ref={searchBox}
                label="Search"
                value={query.search}
                onChange={view.setSearch}
                style={styles.fill}
              />
              <SortButton view={view} />
            </View>
            <Totals totals={view.totals} narrowed={namesStatuses(query)} />
            {query.order.sort === 'price' && <CurrencyNote wishes={view.tabWishes} />}
            <BudgetBar listId={viewId} />
          </View>
        }
      />
      {selecting && <SelectionBar view={view} />}
      {menuFor && (
        <WishMenu
          wish={menuFor}
          view={view}
          onReveal={(id) => collection.current?.reveal(id)}
          onClose={() => setMenuFor(null)}
        />
      )}
    </Screen>
  );
}

function FirstWish({ listId }: { listId: string }): ReactElement {
  const [adding, setAdding] = useState(false);
  return (
    <>
      <EmptyState
        icon="pricetag-outline"
        title="Add your first wish"
        text="Paste a shop link, or just type a name."
        action="Add a wish"
        onPress={() => setAdding(true)}
      />
      {adding && <AddWishSheet listId={listId} onClose={() => setAdding(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingVertical: spacing.sm },
  tools: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md },
  fill: { flex: 1 },
});
