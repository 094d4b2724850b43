import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { countFilters } from '@/domain/browse/filters';
import { describeOrder, nameOrder } from '@/domain/browse/orders';
import type { Layout } from '@/domain/types';
import type { Browsing } from '@/hooks/useBrowse';
import { changeSetting } from '@/stores/settingsStore';
import { tellIfFails } from '@/stores/messageStore';
import { centered, colors, fieldBox, radius, row, sizes, spacing } from '@/theme';
import { FilterSheet } from './FilterSheet';
import { SortSheet } from './SortSheet';

export function SortButton({ view }: { view: Browsing }): ReactElement {
  const [open, setOpen] = useState(false);
  const { order } = view.query;
  return (
    <>
      <Touchable
        aria-label={`Sort: ${nameOrder(order)}, ${describeOrder(order)}`}
        onPress={() => setOpen(true)}
        style={styles.sort}
      >
        <Icon name={order.reversed ? 'arrow-up' : 'arrow-down'} size={sizes.smallIcon} />
        <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {nameOrder(order)}
        </Text>
      </Touchable>
      {open && (
        <SortSheet
          reversible
          title="Sort by"
          order={order}
          onChoose={view.setOrder}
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

const styles = StyleSheet.create({
  sort: {
    ...fieldBox,
    ...row,
    minHeight: sizes.touch,
    gap: spacing.xs,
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
