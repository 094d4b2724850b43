import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WishLine } from '@/components/planner/WishLine';
import { Row, RowGroup } from '@/components/ui/Rows';
import { openAlternatives, findAlternatives } from '@/domain/planning/alternatives';
import type { Wish } from '@/domain/types';
import { useWishes } from '@/hooks/library/useLibrary';
import { pauseAlternatives } from '@/stores/actions/planActions';
import { leaveAlternatives } from '@/stores/actions/alternativeActions';
import { spacing } from '@/theme';

const AT_A_TIME = 10;

/** The wishes that this one stands against, if any are left. */
export function Alternatives({ wish }: { wish: Wish }): ReactElement | null {
  const wishes = useWishes();
  const [shown, setShown] = useState(AT_A_TIME);
  const alternatives = findAlternatives(wish, wishes);
  if (alternatives.length === 0) return null;

  const beaten = wish.status === 'purchased' ? openAlternatives([wish], wishes) : [];
  return (
    <RowGroup caption="Only one of these">
      {alternatives.slice(0, shown).map((alternative) => (
        <View key={alternative.id} style={styles.alternative}>
          <WishLine wish={alternative} />
        </View>
      ))}
      {shown < alternatives.length && (
        <Row icon="chevron-down" label="Show more" onPress={() => setShown(shown + AT_A_TIME)} />
      )}
      {beaten.length > 0 && (
        <Row
          icon="pause-outline"
          label="Pause the others"
          onPress={() => pauseAlternatives([wish])}
        />
      )}
      <Row icon="exit-outline" label="Leave this group" onPress={() => leaveAlternatives(wish)} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ alternative: { paddingHorizontal: spacing.md } });
