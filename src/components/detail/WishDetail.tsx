import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Choices } from '@/components/ui/Choices';
import { IconButton } from '@/components/ui/IconButton';
import { NotFound } from '@/components/ui/NotFound';
import { Caption } from '@/components/ui/Rows';
import { Screen, TopBar } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { briefReason } from '@/domain/planning/decisions';
import { hasLink } from '@/domain/prices/priceCheck';
import { isDue, STATUS_NAMES } from '@/domain/wish/status';
import { STATUSES, type Status, type Wish } from '@/domain/types';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useWish } from '@/hooks/library/useLibrary';
import { useToday } from '@/hooks/device/useToday';
import { goBack } from '@/services/navigation';
import { changeStatus } from '@/stores/actions/planActions';
import { deleteWishes } from '@/stores/actions/wishActions';
import { showMessage, showErrorOnFailure } from '@/stores/screen/messageStore';
import { column, spacing } from '@/theme';
import { ActionBar } from './ActionBar';
import { DecisionCard } from './DecisionCard';
import { DetailPicture } from './DetailPicture';
import { Facts } from './Facts';
import { Headline } from './Headline';
import { LinkActions } from './LinkActions';
import { PriceHistoryCard } from './PriceHistoryCard';
import { Purchase } from './Purchase';
import { Alternatives } from './Alternatives';
import { ScoreCard } from './ScoreCard';

export function WishDetail({ id }: { id: string }): ReactElement {
  const stored = useWish(id);
  // A wish that is being deleted stays on show until its screen has gone.
  const [leaving, setLeaving] = useState<Wish>();
  const wish = stored ?? leaving;
  if (!wish) return <NotFound what="Wish" />;

  const remove = async (): Promise<void> => {
    setLeaving(wish);
    if (!(await showErrorOnFailure(deleteWishes([id])))) return setLeaving(undefined);
    goBack();
    showMessage('Wish deleted');
  };
  return (
    <Screen>
      <TopBar>
        <IconButton icon="chevron-back" label="Back" onPress={goBack} />
      </TopBar>
      <Page key={id} wish={wish} />
      <ActionBar wish={wish} onDelete={remove} />
    </Screen>
  );
}

/**
 * A due wish gives the place of its picture and status to the question. Nothing above the status
 * changes size with it, so a tap on one never moves the row.
 */
function Page({ wish }: { wish: Wish }): ReactElement {
  const due = isDue(wish, useToday());
  const height = useRef(0);
  // Set once a status is chosen: a page that got shorter would scroll back by itself.
  const [minHeight, setMinHeight] = useState<number>();
  const [asked, setAsked] = useState(due);
  if (due && !asked && minHeight === undefined) setAsked(true);
  // A tap is answered with the top of the page, down to the question or the price. The rest follows.
  const whole = useAfterPaint();

  const choose = (status: Status): void => {
    setMinHeight(height.current);
    if (status !== wish.status) void changeStatus(wish, status);
  };
  const reasonShown = asked && briefReason(wish) === wish.whyIWantIt;
  return (
    <ScrollView
      contentContainerStyle={[styles.page, { minHeight }]}
      onContentSizeChange={(_width, content) => (height.current = content)}
    >
      {!asked && <DetailPicture wish={wish} />}
      <Headline wish={wish} compact={asked} />
      {asked && <DecisionCard wish={wish} />}
      {whole && (
        <>
          {!(asked && due) && (
            <Choices
              label="Status"
              hideLabel
              values={STATUSES}
              names={STATUS_NAMES}
              value={wish.status}
              onChange={choose}
            />
          )}
          {hasLink(wish) && <LinkActions wish={wish} />}
          <View style={styles.sections}>
            {wish.status === 'purchased' && <Purchase wish={wish} />}
            <Note caption="Why I want it" text={reasonShown ? null : wish.whyIWantIt} />
            {wish.status !== 'purchased' && <ScoreCard wish={wish} />}
            {wish.alternativeGroup !== null && <Alternatives wish={wish} />}
            <PriceHistoryCard wish={wish} />
            <Facts wish={wish} />
            <Note caption="Notes" text={wish.notes} />
          </View>
        </>
      )}
    </ScrollView>
  );
}

function Note({ caption, text }: { caption: string; text: string | null }): ReactElement | null {
  if (text === null) return null;
  return (
    <View style={styles.note}>
      <Caption>{caption}</Caption>
      <Text selectable>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { ...column, gap: spacing.md, padding: spacing.md, paddingTop: 0 },
  sections: { gap: spacing.lg, paddingTop: spacing.sm },
  note: { gap: spacing.sm },
});
