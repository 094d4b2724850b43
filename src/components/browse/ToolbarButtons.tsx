import { memo, useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListMenu } from '@/components/lists/ListMenu';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { countFilters } from '@/domain/browse/filters';
import { nameDirection, nameOrder } from '@/domain/browse/orders';
import type { Filters, Wishlist } from '@/domain/types';
import type { Browsing } from './useBrowse';
import { changeSetting, useSettingsStore } from '@/stores/preferences/settingsStore';
import { showErrorOnFailure } from '@/stores/screen/messageStore';
import { selectOnly } from '@/stores/screen/selectionStore';
import { centered, colors, fieldBox, radius, sizes, spacing } from '@/theme';
import { useCompact } from './cellSize';
import { FilterSheet } from './FilterSheet';
import { SortSheet } from './SortSheet';

export function SortButton({ view }: { view: Browsing }): ReactElement {
  const [open, setOpen] = useState(false);
  const { query, prepareOrders } = view;
  const { order, tab, grouping } = query;
  useEffect(() => (open ? prepareOrders() : undefined), [open, prepareOrders]);
  const [name, direction] = [nameOrder(order, tab, grouping), nameDirection(order, tab)];
  return (
    <>
      <Touchable
        aria-label={`Sort: ${name}, ${direction}`}
        onPress={() => setOpen(true)}
        style={styles.sort}
      >
        <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {name}
        </Text>
        <Text variant="caption" quiet numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {direction}
        </Text>
      </Touchable>
      {open && (
        <SortSheet
          reversible
          title="Sort by"
          order={order}
          tab={tab}
          onChoose={view.setOrder}
          grouping={grouping}
          onGroup={view.setGrouping}
          onFollowDefault={view.ownOrder ? () => view.setOrder(null) : undefined}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

type FilterProps = Pick<Browsing, 'wishes' | 'setFilters'> & { filters: Filters };

export const FilterButton = memo(function FilterButton(props: FilterProps): ReactElement {
  const { wishes, filters, setFilters } = props;
  const [open, setOpen] = useState(false);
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
          wishes={wishes}
          filters={filters}
          onApply={setFilters}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
});

export const LayoutButton = memo(function LayoutButton(): ReactElement {
  const other = useSettingsStore(({ layout }) => (layout === 'grid' ? 'list' : 'grid'));
  return (
    <IconButton
      icon={`${other}-outline`}
      label={`Show as ${other}`}
      onPress={() => showErrorOnFailure(changeSetting('layout', other))}
    />
  );
});

function CompactSwitch({ onDone }: { onDone: () => void }): ReactElement {
  const compact = useCompact();
  const toggle = (): void => {
    onDone();
    void showErrorOnFailure(changeSetting('smallTiles', !compact));
  };
  return <Row icon="apps-outline" label="Compact" switchedOn={compact} onPress={toggle} />;
}

export function MenuButton({ list, view }: { list?: Wishlist; view: Browsing }): ReactElement {
  const [open, setOpen] = useState(false);
  const show = useCallback(() => setOpen(true), []);
  const close = (): void => setOpen(false);
  const select = (): void => {
    close();
    selectOnly([]);
  };
  return (
    <>
      <IconButton icon="ellipsis-vertical" label="List options" onPress={show} />
      {open && (
        <ListMenu list={list} wishes={view.wishes} shown={view.tabWishes} onClose={close}>
          <CompactSwitch onDone={close} />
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
