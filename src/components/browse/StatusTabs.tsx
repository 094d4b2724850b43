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
  onChange: (tab: Tab) => void;
}

export const StatusTabs = memo(function StatusTabs({ tab, counts, onChange }: Props): ReactElement {
  return (
    <View style={styles.strip}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {TABS.map((one) => {
          const name = one === 'all' ? 'All' : STATUS_NAMES[one];
          const count = counts[one].toLocaleString(deviceLocale());
          const current = one === tab;
          return (
            <Touchable
              key={one}
              role={TAB_ROLE}
              aria-selected={current}
              aria-label={`${name}, ${count}`}
              onPress={() => onChange(one)}
              style={[styles.tab, current && styles.current]}
            >
              <Text variant="caption" quiet={!current} maxFontSizeMultiplier={1.3}>
                {name}
              </Text>
              <Text variant="strong" quiet={!current} maxFontSizeMultiplier={1.3}>
                {count}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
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
  current: { borderColor: colors.ink },
});
