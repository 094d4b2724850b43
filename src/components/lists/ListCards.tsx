import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openView } from '@/components/frame/navigation';
import { CaptionedCard } from '@/components/ui/CaptionedCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ListSummary } from '@/domain/lists';
import { countWishes } from '@/domain/text';
import type { Wishlist } from '@/domain/types';
import { useColumns } from '@/hooks/useColumns';
import { deviceLocale } from '@/services/device/locale';
import { centered, outline, radius, row, sizes, spacing } from '@/theme';
import { ListMenu, type ListStep } from './ListMenu';
import { ListTag } from './ListTag';

const SPOKEN_ACTIONS = [
  { name: 'rename', label: 'Rename' },
  { name: 'delete', label: 'Delete' },
];

interface Props {
  lists: readonly Wishlist[];
  /** None while the wishes load. */
  summaries: Map<string, ListSummary> | null;
  onNewList: () => void;
}

export function ListCards({ lists, summaries, onNewList }: Props): ReactElement {
  const [menu, setMenu] = useState<{ list: Wishlist; firstStep: ListStep } | null>(null);
  const cell = [styles.cell, { width: `${100 / useColumns()}%` as const }];
  const countOf = ({ id }: Wishlist): number => summaries?.get(id)?.count ?? 0;

  return (
    <View style={styles.grid}>
      {lists.map((list) => {
        const count = summaries ? countWishes(countOf(list), deviceLocale()) : '…';
        return (
          <View key={list.id} style={cell}>
            <CaptionedCard
              name={list.name}
              imagePath={summaries?.get(list.id)?.imagePath ?? null}
              aria-label={`${list.name}, ${count}`}
              onPress={() => openView(list.id)}
              onLongPress={() => setMenu({ list, firstStep: 'menu' })}
              accessibilityActions={SPOKEN_ACTIONS}
              onAccessibilityAction={({ nativeEvent }) =>
                setMenu({ list, firstStep: nativeEvent.actionName as ListStep })
              }
            >
              <View style={styles.caption}>
                <View style={styles.title}>
                  <ListTag tag={list.tag} />
                  <Text variant="strong" numberOfLines={2} style={styles.name}>
                    {list.name}
                  </Text>
                </View>
                <Text variant="small" quiet>
                  {count}
                </Text>
              </View>
            </CaptionedCard>
            <Touchable
              aria-label={`Options for ${list.name}`}
              onPress={() => setMenu({ list, firstStep: 'menu' })}
              style={styles.options}
            >
              <Icon name="ellipsis-vertical" size={sizes.smallIcon} />
            </Touchable>
          </View>
        );
      })}
      <View style={cell}>
        <Touchable shrinks aria-label="New list" onPress={onNewList} style={styles.newCard}>
          <Icon name="add" size={spacing.xxl} />
          <Text variant="strong">New list</Text>
        </Touchable>
      </View>
      {menu && summaries && (
        <ListMenu {...menu} count={countOf(menu.list)} onClose={() => setMenu(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.sm },
  cell: { padding: spacing.sm },
  caption: { paddingEnd: spacing.lg },
  title: { ...row, gap: spacing.xs },
  name: { flexShrink: 1 },
  options: { ...centered, position: 'absolute', end: spacing.xs, bottom: spacing.md },
  newCard: {
    ...outline,
    ...centered,
    flexGrow: 1,
    minHeight: sizes.tile,
    borderStyle: 'dashed',
    borderRadius: radius.card,
  },
});
