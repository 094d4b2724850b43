import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shareWishes } from '@/components/send/send';
import { BarButton } from '@/components/ui/BarButton';
import { FootBar } from '@/components/ui/Screen';
import type { Wish } from '@/domain/types';
import { openEditor } from '@/services/navigation';
import { row } from '@/theme';
import { DecisionBar } from './DecisionBar';
import { MoreSheet } from './MoreSheet';

interface Props {
  wish: Wish;
  /** Whether to show the question for a due wish. */
  deciding: boolean;
  onDelete: () => void;
}

export function ActionBar({ wish, deciding, onDelete }: Props): ReactElement {
  const [more, setMore] = useState(false);
  return (
    <FootBar>
      {deciding && <DecisionBar wish={wish} />}
      <View style={styles.bar}>
        <BarButton icon="create-outline" label="Edit" onPress={() => openEditor(wish.id, false)} />
        <BarButton icon="share-outline" label="Share" onPress={() => shareWishes([wish])} />
        <BarButton icon="ellipsis-horizontal" label="More" onPress={() => setMore(true)} />
      </View>
      {more && <MoreSheet wish={wish} onDelete={onDelete} onClose={() => setMore(false)} />}
    </FootBar>
  );
}

const styles = StyleSheet.create({ bar: row });
