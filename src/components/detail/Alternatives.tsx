import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WishLine } from '@/components/planner/WishLine';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { countedAlternatives, findAlternatives } from '@/domain/planning/alternatives';
import { describeCostDifference, describeWhyCounted } from '@/domain/planning/alternativeWords';
import type { Wish } from '@/domain/types';
import { isActive } from '@/domain/wish/status';
import { useToday } from '@/hooks/device/useToday';
import { useWishes } from '@/hooks/library/useLibrary';
import { deviceLocale } from '@/services/device/locale';
import { leaveAlternatives } from '@/stores/actions/alternativeActions';
import { pauseOthersActions } from '@/stores/actions/planActions';
import { spacing } from '@/theme';

const PAGE_SIZE = 10;

/** The wish's group of alternatives: this wish first, then the one that counts, then the rest. */
export function Alternatives({ wish }: { wish: Wish }): ReactElement | null {
  const others = findAlternatives(wish, useWishes());
  const today = useToday();
  const [shown, setShown] = useState(PAGE_SIZE);
  if (others.length === 0) return null;

  const [counted = wish] = countedAlternatives([wish, ...others], today).values();
  const group = [...new Set([wish, counted, ...others])];
  const [pauseOthers] = wish.status === 'purchased' ? pauseOthersActions([wish]) : [];
  return (
    <RowGroup caption="Only one of these">
      {group.slice(0, shown).map((member) => (
        <View key={member.id} style={styles.member}>
          <WishLine
            wish={member}
            current={member === wish}
            note={
              member === wish ? 'This wish' : describeCostDifference(member, wish, deviceLocale())
            }
            badge={
              member === counted || member.status === 'purchased'
                ? describeWhyCounted(member, group, today)
                : null
            }
          />
        </View>
      ))}
      {shown < group.length && (
        <Row icon="chevron-down" label="Show more" onPress={() => setShown(shown + PAGE_SIZE)} />
      )}
      {isActive(counted.status) && (
        <Text variant="caption" quiet style={styles.help}>
          Totals and the budget count one of these. To make another count, mark it Wanted and raise
          its priority, or mark the rest Considering.
        </Text>
      )}
      {pauseOthers && <Row icon="pause-outline" {...pauseOthers} />}
      <Row icon="exit-outline" label="Leave this group" onPress={() => leaveAlternatives(wish)} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  member: { paddingHorizontal: spacing.md },
  help: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
