import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListMenu } from '@/components/lists/ListMenu';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { countFilters } from '@/domain/browse/filters';
import { nameDirection, nameOrder } from '@/domain/browse/orders';
import type { Layout, Wishlist } from '@/domain/types';
import type { Browsing } from '@/hooks/useBrowse';
import { selectOnly } from '@/stores/screen/selectionStore';
import { changeSetting } from '@/stores/preferences/settingsStore';
import { tellIfFails } from '@/stores/screen/messageStore';
import { centered, colors, fieldBox, radius, sizes, spacing } from '@/theme';
import { FilterSheet } from './FilterSheet';
import { SortSheet } from './SortSheet';

export function SortButton({ view }: { view: Browsing }): ReactElement {
  const [open, setOpen] = useState(false);
  const { order } = view.query;
  return (
    <>
      <Touchable
        aria-label={`Sort: ${nameOrder(order)}, ${nameDirection(order)}`}
        onPress={() => setOpen(true)}
        style={styles.sort}
      >
        <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {nameOrder(order)}
        </Text>
        <Text variant="caption" quiet numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {nameDirection(order)}
        </Text>
      </Touchable>
      {open && (
        <SortSheet
          reversible
          title="Sort by"
          order={order}
          onChoose={view.setOrder}
          onFollowDefault={view.ownOrder ? () => view.setOrder(null) : undefined}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function FilterButton({ view }: { view: Browsing }): ReactElement {
  const [open, setOpen] = useState(false);
  const { filters } = view.query;
  const count = countFilters(filters);
  return (
    <View>
      <IconButton
        icon={count > 0 ? 'funnel' : 'funnel-outline'}
        label={count > 0 ? `Filter, ${count} on` : 'Filter'}
        onPress={() => setOpen(true)}
      />
      {count > 0 && (
        <View aria-hidden style={styles.mark}>
          <Text variant="caption" allowFontScaling={false} style={styles.markText}>
            {count}
          </Text>
        </View>
      )}
      {open && (
        <FilterSheet
          wishes={view.wishes}
          filters={filters}
          onApply={view.setFilters}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}

export function LayoutButton({ layout }: { layout: Layout }): ReactElement {
  const other = layout === 'grid' ? 'list' : 'grid';
  return (
    <IconButton
      icon={`${other}-outline`}
      label={`Show as ${other}`}
      onPress={() => tellIfFails(changeSetting('layout', other))}
    />
  );
}

export function MenuButton({ list, view }: { list?: Wishlist; view: Browsing }): ReactElement {
  const [open, setOpen] = useState(false);
  const select = (): void => {
    setOpen(false);
    selectOnly([]);
  };
  return (
    <>
      <IconButton icon="ellipsis-vertical" label="List options" onPress={() => setOpen(true)} />
      {open && (
        <ListMenu list={list} wishes={view.wishes} shown={view.held} onClose={() => setOpen(false)}>
          <Row icon="checkmark-circle-outline" label="Select wishes" onPress={select} />
        </ListMenu>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sort: {
    ...fieldBox,
    ...centered,
    minHeight: sizes.touch,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  mark: {
    ...centered,
    position: 'absolute',
    top: 0,
    end: 0,
    minWidth: sizes.smallIcon,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
  markText: { color: colors.card },
});
