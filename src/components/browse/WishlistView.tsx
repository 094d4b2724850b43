import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { AddWishSheet } from '@/components/capture/AddWishSheet';
import { NotFound } from '@/components/frame/NotFound';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { ALL_WISHES } from '@/domain/lists';
import { useBrowse } from '@/hooks/useBrowse';
import { useList, useWishesReady } from '@/hooks/useLibrary';
import { useSettingsStore } from '@/stores/settingsStore';
import { spacing } from '@/theme';
import { StatusTabs } from './StatusTabs';
import { Summary } from './Summary';
import { FilterButton, LayoutButton, SortButton } from './ToolbarButtons';
import { ViewHeading } from './ViewHeading';
import { WishCollection } from './WishCollection';

export function WishlistView({ viewId }: { viewId: string }): ReactElement {
  const ready = useWishesReady();
  const list = useList(viewId);
  const name = viewId === ALL_WISHES ? 'All wishes' : list?.name;
  if (!ready || name === undefined) return <NotFound what="List" />;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <LoadedView key={viewId} viewId={viewId} name={name} />
    </KeyboardAvoidingView>
  );
}

function LoadedView({ viewId, name }: { viewId: string; name: string }): ReactElement {
  const view = useBrowse(viewId);
  const layout = useSettingsStore((settings) => settings.layout);
  const { query, rows } = view;

  if (view.wishes.length === 0) {
    return (
      <Screen>
        <ViewHeading viewId={viewId} name={name} />
        <FirstWish listId={viewId} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ViewHeading viewId={viewId} name={name}>
        <FilterButton view={view} />
        <LayoutButton layout={layout} />
      </ViewHeading>
      <View style={styles.tools}>
        <SearchBox
          label="Search"
          value={query.search}
          onChange={view.setSearch}
          style={styles.fill}
        />
        <SortButton view={view} />
      </View>
      <StatusTabs tab={query.tab} counts={view.counts} onChange={view.setTab} />
      {rows.length === 0 ? (
        <EmptyState
          icon="search"
          title="No wishes match"
          text="Try other words, another tab or fewer filters."
          action="Clear filters"
          onPress={view.clear}
        />
      ) : (
        <>
          <Summary view={view} />
          <WishCollection rows={rows} query={query} layout={layout} onUnfold={view.setUnfolded} />
        </>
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
  tools: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
  },
  fill: { flex: 1 },
});
