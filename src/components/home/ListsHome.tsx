import { memo, useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { BackupSuggestion, RecoveryNotice } from '@/components/backup/BackupNotices';
import { RestoreButton } from '@/components/backup/RestoreButton';
import { AddWishSheet } from '@/components/capture/AddWishSheet';
import { openImport } from '@/components/import/openImport';
import { openView } from '@/services/navigation';
import { DecideStrip } from './DecideStrip';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ALL_WISHES, summarizeLists, wishesIn } from '@/domain/library/lists';
import { countWishes } from '@/domain/text/text';
import type { Wishlist } from '@/domain/types';
import { useLists, useWishes, useWishesReady } from '@/hooks/library/useLibrary';
import { deviceLocale } from '@/services/device/locale';
import { useLoadStore } from '@/stores/library/loadStore';
import { cardBox, cardShadow, columnsIn, row, sizes, spacing } from '@/theme';
import { BannerSlot } from './BannerSlot';
import { DraftNotices, UnreadableNotice } from './HomeNotices';
import { ListCard, NewListCard } from './ListCard';
import { useShowingNewList } from './useShowingNewList';
import { ListEditor } from '@/components/lists/ListEditor';
import { ListMenu, type ListStep } from '@/components/lists/ListMenu';

/** The last item, which is rendered as the New list card. */
const NEW_LIST = { id: 'new' } as const;

export function ListsHome(): ReactElement {
  const starting = useLoadStore((state) => state.phase === 'starting');
  const ready = useWishesReady();
  const lists = useLists();
  const wishes = useWishes();
  const { width, fontScale } = useWindowDimensions();
  const columns = columnsIn(width);
  const cardWidth = ((width - spacing.md) / columns - spacing.md) / fontScale;
  const scroller = useRef<FlatList>(null);
  const onContentSizeChange = useShowingNewList(scroller);
  const summaries = useMemo(() => (ready ? summarizeLists(wishes) : null), [ready, wishes]);
  const cards = useMemo(() => (lists.length > 0 ? [...lists, NEW_LIST] : []), [lists]);
  const [creating, setCreating] = useState(false);
  const [menu, setMenu] = useState<{ list: Wishlist; firstStep: ListStep } | null>(null);
  const onMenu = useCallback(
    (list: Wishlist, firstStep: ListStep) => setMenu({ list, firstStep }),
    []
  );
  const create = (): void => setCreating(true);

  if (starting) {
    return (
      <Screen>
        <Skeleton />
      </Screen>
    );
  }
  return (
    <Screen>
      <FlatList
        ref={scroller}
        key={columns}
        onContentSizeChange={onContentSizeChange}
        data={cards}
        numColumns={columns}
        initialNumToRender={3}
        windowSize={3}
        contentContainerStyle={styles.page}
        ListHeaderComponent={<HomeHeader count={ready ? wishes.length : null} />}
        ListEmptyComponent={ready ? <EmptyHome onCreate={create} /> : null}
        ListFooterComponent={<BackupSuggestion />}
        ListFooterComponentStyle={styles.cell}
        renderItem={({ item }) => (
          <View style={[styles.cell, { width: `${100 / columns}%` }]}>
            {'name' in item ? (
              <ListCard
                list={item}
                count={summaries && (summaries.get(item.id)?.count ?? 0)}
                imagePath={summaries?.get(item.id)?.imagePath ?? null}
                cardWidth={cardWidth}
                onMenu={onMenu}
              />
            ) : (
              <NewListCard onPress={create} />
            )}
          </View>
        )}
      />
      <BannerSlot />
      {creating && <ListEditor onClose={() => setCreating(false)} />}
      {menu && ready && (
        <ListMenu {...menu} wishes={wishesIn(wishes, menu.list.id)} onClose={() => setMenu(null)} />
      )}
    </Screen>
  );
}

/** Everything above the cards. There is no `count` while the wishes load. */
const HomeHeader = memo(function HomeHeader({ count }: { count: number | null }): ReactElement {
  const [adding, setAdding] = useState(false);
  const countText = count === null ? '…' : countWishes(count, deviceLocale());
  return (
    <View style={styles.top}>
      <Text variant="display" role="heading">
        Wishlists
      </Text>
      <UnreadableNotice />
      <RecoveryNotice />
      {count !== null && <DraftNotices />}
      <Touchable
        shrinks
        aria-label={`All wishes, ${countText}`}
        onPress={() => openView(ALL_WISHES)}
        style={styles.all}
      >
        <Icon name="heart-outline" />
        <View style={styles.allWords}>
          <Text variant="subheading">All wishes</Text>
          <Text variant="small" quiet>
            {countText}
          </Text>
        </View>
        <Icon name="chevron-forward" size={sizes.smallIcon} />
      </Touchable>
      <Button kind="dashed" icon="add" label="Add a wish" onPress={() => setAdding(true)} />
      <DecideStrip />
      {adding && <AddWishSheet onClose={() => setAdding(false)} />}
    </View>
  );
});

function EmptyHome({ onCreate }: { onCreate: () => void }): ReactElement {
  return (
    <EmptyState
      icon="gift-outline"
      title="No wishlists yet"
      text="Tap Add a wish and paste a shop link, or create a list first. It all stays on this device."
      action="Create"
      onPress={onCreate}
    >
      <View style={styles.otherWays}>
        <Button
          kind="plain"
          label="Import"
          spokenLabel="Import wishes"
          onPress={() => openImport()}
        />
        <RestoreButton />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, padding: spacing.sm },
  top: { gap: spacing.md, padding: spacing.sm },
  all: { ...cardBox, ...cardShadow, ...row, gap: spacing.sm, padding: spacing.md },
  allWords: { ...row, flex: 1, flexWrap: 'wrap', justifyContent: 'space-between' },
  otherWays: { ...row, flexWrap: 'wrap', justifyContent: 'center' },
  cell: { padding: spacing.sm },
});
