import { memo, type ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Tab } from '@/domain/browse/orders';
import { STATUS_NAMES } from '@/domain/wish/status';
import { STATUSES } from '@/domain/types';
import { deviceLocale } from '@/services/device/locale';
import { centered, colors, spacing } from '@/theme';

const TABS: Tab[] = ['all', ...STATUSES];

// iOS has no trait for a tab, and would not say that it can be tapped.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface Props {
  tab: Tab;
  counts: Record<Tab, number>;
  onChoose: (tab: Tab) => void;
}

export const StatusTabs = memo(function StatusTabs({ tab, counts, onChoose }: Props): ReactElement {
  return (
    <View style={styles.strip}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {TABS.map((one) => (
          <StatusTab
            key={one}
            tab={one}
            count={counts[one]}
            selected={one === tab}
            onChoose={onChoose}
          />
        ))}
      </ScrollView>
    </View>
  );
});

interface TabProps extends Pick<Props, 'tab' | 'onChoose'> {
  count: number;
  selected: boolean;
}

const StatusTab = memo(function StatusTab({
  tab,
  count,
  selected,
  onChoose,
}: TabProps): ReactElement {
  const name = tab === 'all' ? 'All' : STATUS_NAMES[tab];
  const countText = count.toLocaleString(deviceLocale());
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={selected}
      aria-label={`${name}, ${countText}`}
      onPress={() => onChoose(tab)}
      style={[styles.tab, selected && styles.selected]}
    >
      <Text variant="caption" quiet={!selected} maxFontSizeMultiplier={1.3}>
        {name}
      </Text>
      <Text variant="strong" quiet={!selected} maxFontSizeMultiplier={1.3}>
        {countText}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  strip: { marginHorizontal: spacing.md, borderBottomWidth: 1, borderColor: colors.hairline },
  tabs: { flexGrow: 1 },
  tab: {
    ...centered,
    flexDirection: 'column-reverse',
    flexGrow: 1,
    padding: spacing.xs,
    borderBottomWidth: 2,
    borderColor: colors.clear,
  },
  selected: { borderColor: colors.ink },
});
