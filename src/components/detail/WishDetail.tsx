import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCloseWithWish } from '@/hooks/library/useCloseWithWish';
import { Choices } from '@/components/ui/Choices';
import { IconButton } from '@/components/ui/IconButton';
import { NotFound } from '@/components/ui/NotFound';
import { Caption } from '@/components/ui/Rows';
import { Screen, TopBar } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { describeWait } from '@/domain/planning/decisions';
import { hasLink } from '@/domain/prices/priceCheck';
import { isDue, isLetGo, STATUS_NAMES } from '@/domain/wish/status';
import { STATUSES, type Status, type Wish } from '@/domain/types';
import { useWish } from '@/hooks/library/useLibrary';
import { useToday } from '@/hooks/device/useToday';
import { deviceLocale } from '@/services/device/locale';
import { goBack } from '@/services/navigation';
import { changeStatus } from '@/stores/actions/planActions';
import { deleteWishes } from '@/stores/actions/wishActions';
import { showMessage, showErrorOnFailure } from '@/stores/screen/messageStore';
import { column, spacing } from '@/theme';
import { ActionBar } from './ActionBar';
import { AskAgain } from './AskAgain';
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
  useCloseWithWish(id);
  // A wish that is being deleted stays on show until its screen has gone.
  const [leaving, setLeaving] = useState<Wish>();
  const wish = stored ?? leaving;
  if (!wish) return <NotFound what="Wish" />;

  const remove = async (): Promise<void> => {
    setLeaving(wish);
    if (await showErrorOnFailure(deleteWishes([id]))) showMessage('Wish deleted');
    else setLeaving(undefined);
  };
  return <DetailScreen key={id} wish={wish} onDelete={remove} />;
}

function DetailScreen({ wish, onDelete }: { wish: Wish; onDelete: () => void }): ReactElement {
  const due = isDue(wish, useToday());
  // It stays true after the answer, when the question gives way to the next step.
  const [deciding, setDeciding] = useState(due);
  if (due && !deciding) setDeciding(true);
  return (
    <Screen>
      <TopBar>
        <IconButton icon="chevron-back" label="Back" onPress={goBack} />
        {/* On a small phone, the question and a message can leave no room for the headline. */}
        {deciding && (
          <Text
            aria-hidden
            variant="strong"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {wish.name}
          </Text>
        )}
      </TopBar>
      <Page wish={wish} deciding={deciding} />
      <ActionBar wish={wish} deciding={deciding} onDelete={onDelete} />
    </Screen>
  );
}

/** Nothing above the status row changes size with the status, so a tap never moves that row. */
function Page({ wish, deciding }: { wish: Wish; deciding: boolean }): ReactElement {
  const today = useToday();
  const height = useRef(0);
  // Set once a status is chosen, because a page that got shorter would scroll back by itself.
  const [minHeight, setMinHeight] = useState<number>();
  const choose = (status: Status): void => {
    setMinHeight(height.current);
    if (status !== wish.status) void changeStatus(wish, status);
  };

  // While the user decides, the reason comes straight after the status.
  const reason = <Note caption="Why I want it" text={wish.whyIWantIt} />;
  return (
    <ScrollView
      contentContainerStyle={[styles.page, { minHeight }]}
      onContentSizeChange={(_width, content) => (height.current = content)}
    >
      <DetailPicture wish={wish} />
      <Headline wish={wish} />
      <Choices
        label="Status"
        hideLabel
        values={STATUSES}
        names={STATUS_NAMES}
        value={wish.status}
        onChange={choose}
      />
      {deciding && (
        <View style={styles.note}>
          {reason}
          <Text variant="small" quiet>{`${describeWait(wish, today, deviceLocale())}.`}</Text>
        </View>
      )}
      {hasLink(wish) && <LinkActions wish={wish} />}
      <View style={styles.sections}>
        {wish.status === 'purchased' && <Purchase wish={wish} />}
        {isLetGo(wish) && <AskAgain wish={wish} />}
        {!deciding && reason}
        <Note caption="Notes" text={wish.notes} />
        {wish.alternativeGroup !== null && <Alternatives wish={wish} />}
        {wish.status !== 'purchased' && <ScoreCard wish={wish} />}
        <Facts wish={wish} />
        <PriceHistoryCard wish={wish} />
      </View>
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
  title: { flex: 1, paddingEnd: spacing.md },
  sections: { gap: spacing.lg, paddingTop: spacing.sm },
  note: { gap: spacing.sm },
});
