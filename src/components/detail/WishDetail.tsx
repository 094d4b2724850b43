import { useIsFocused } from 'expo-router';
import { type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { dueText, priceText } from '@/components/browse/cell';
import { changeStatus } from '@/components/browse/changeStatus';
import { goBack } from '@/components/frame/navigation';
import { NotFound } from '@/components/frame/NotFound';
import { Badge, StatusBadge } from '@/components/ui/Badge';
import { ChipRow } from '@/components/ui/Chip';
import { Choices } from '@/components/ui/Choices';
import { IconButton } from '@/components/ui/IconButton';
import { Picture } from '@/components/ui/Picture';
import { Caption } from '@/components/ui/Rows';
import { Screen, TopBar } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { PRIORITY_NAMES, STATUS_NAMES } from '@/domain/status';
import { STATUSES, type Wish } from '@/domain/types';
import { useWish } from '@/hooks/useLibrary';
import { useToday } from '@/hooks/useToday';
import { column, outline, radius, sizes, spacing } from '@/theme';
import { ActionBar } from './ActionBar';
import { ComfortText } from './ComfortText';
import { Facts } from './Facts';
import { ScoreCard } from './ScoreCard';

export function WishDetail({ id }: { id: string }): ReactElement {
  const wish = useWish(id);
  const focused = useIsFocused();
  // A screen that slides away after Delete should not say that its wish is missing.
  if (!wish) return focused ? <NotFound what="Wish" /> : <Screen>{null}</Screen>;
  return (
    <Screen>
      <TopBar>
        <IconButton icon="chevron-back" label="Back" onPress={goBack} />
      </TopBar>
      <ScrollView contentContainerStyle={styles.page}>
        <Picture
          imagePath={wish.imagePath}
          name={wish.name}
          alt={`Picture of ${wish.name}`}
          style={[styles.picture, wish.imagePath === null && styles.noPicture]}
        />
        <Headline wish={wish} />
        <Note caption="Why I want it" text={wish.whyIWantIt} />
        {wish.status !== 'purchased' && <ScoreCard wish={wish} />}
        <Choices
          label="Status"
          values={STATUSES}
          names={STATUS_NAMES}
          value={wish.status}
          onChange={(status) => status === wish.status || changeStatus(wish, status)}
        />
        <Facts wish={wish} />
        <Note caption="Notes" text={wish.notes} />
        <Note caption="Link" text={wish.url} lines={3} />
      </ScrollView>
      <ActionBar wish={wish} />
    </Screen>
  );
}

function Headline({ wish }: { wish: Wish }): ReactElement {
  const { price, priceComfort, currency, status } = wish;
  const due = dueText(wish, useToday());
  return (
    <View style={styles.block}>
      <Text variant="title" role="heading" selectable>
        {wish.name}
      </Text>
      <View>
        <Text variant="heading" quiet={price === null}>
          {priceText(wish)}
        </Text>
        <ComfortText
          variant="small"
          price={price}
          priceComfort={priceComfort}
          currency={currency}
        />
      </View>
      <ChipRow>
        <StatusBadge status={status} />
        <Badge label={`${PRIORITY_NAMES[wish.priority]} priority`} />
        {due !== null && status !== 'purchased' && <Badge label={`Decide: ${due}`} />}
      </ChipRow>
    </View>
  );
}

interface NoteProps {
  caption: string;
  text: string | null;
  lines?: number;
}

function Note({ caption, text, lines }: NoteProps): ReactElement | null {
  if (text === null) return null;
  return (
    <View style={styles.block}>
      <Caption>{caption}</Caption>
      <Text selectable numberOfLines={lines}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { ...column, gap: spacing.lg, padding: spacing.md, paddingTop: 0 },
  picture: { ...outline, borderRadius: radius.card, height: sizes.detailPicture },
  noPicture: { height: sizes.tile },
  block: { gap: spacing.sm },
});
