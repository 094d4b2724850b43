import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AddWishSheet } from '@/components/capture/AddWishSheet';
import { openView } from '@/components/frame/navigation';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ALL_WISHES, summarizeLists } from '@/domain/lists';
import { countWishes } from '@/domain/text';
import { useLists, useWishes, useWishesReady } from '@/hooks/useLibrary';
import { deviceLocale } from '@/services/device/locale';
import { useLoadStore } from '@/stores/loadStore';
import { cardBox, cardShadow, row, sizes, spacing } from '@/theme';
import { BannerSlot } from './BannerSlot';
import { DraftNotices, UnreadableNotice } from './HomeNotices';
import { ListCards } from './ListCards';
import { ListEditor } from './ListEditor';

export function ListsHome(): ReactElement {
  const starting = useLoadStore((state) => state.phase === 'starting');
  const ready = useWishesReady();
  const lists = useLists();
  const wishes = useWishes();
  const summaries = useMemo(() => (ready ? summarizeLists(wishes) : null), [ready, wishes]);
  const [sheet, setSheet] = useState<'list' | 'wish' | null>(null);
  const close = (): void => setSheet(null);
  const count = ready ? countWishes(wishes.length, deviceLocale()) : '…';

  if (starting) {
    return (
      <Screen>
        <Skeleton />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.page}>
        <Text variant="display" role="heading">
          Wishlists
        </Text>
        <UnreadableNotice />
        {ready && <DraftNotices />}
        <Touchable
          shrinks
          aria-label={`All wishes, ${count}`}
          onPress={() => openView(ALL_WISHES)}
          style={styles.all}
        >
          <Icon name="heart-outline" />
          <View style={styles.allWords}>
            <Text variant="subheading">All wishes</Text>
            <Text variant="small" quiet>
              {count}
            </Text>
          </View>
          <Icon name="chevron-forward" size={sizes.smallIcon} />
        </Touchable>
        <Button kind="dashed" icon="add" label="Add a wish" onPress={() => setSheet('wish')} />
        {lists.length > 0 && (
          <ListCards lists={lists} summaries={summaries} onNewList={() => setSheet('list')} />
        )}
        {lists.length === 0 && ready && (
          <EmptyState
            icon="gift-outline"
            title="No wishlists yet"
            text="Make one for a birthday, a room or a hobby. It stays on this device."
            action="Create"
            onPress={() => setSheet('list')}
          />
        )}
      </ScrollView>
      <BannerSlot />
      {sheet === 'list' && <ListEditor onClose={close} />}
      {sheet === 'wish' && <AddWishSheet onClose={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
  all: { ...cardBox, ...cardShadow, ...row, gap: spacing.sm, padding: spacing.md },
  allWords: { ...row, flex: 1, flexWrap: 'wrap', justifyContent: 'space-between' },
});
