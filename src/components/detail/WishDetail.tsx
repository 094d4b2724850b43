import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { goBack } from '@/services/navigation';
import { NotFound } from '@/components/ui/NotFound';
import { Badge } from '@/components/ui/Badge';
import { ChipRow } from '@/components/ui/Chip';
import { Choices } from '@/components/ui/Choices';
import { IconButton } from '@/components/ui/IconButton';
import { Picture } from '@/components/ui/Picture';
import { Caption } from '@/components/ui/Rows';
import { Screen, TopBar } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { describeDue } from '@/domain/dates';
import { hasPicture } from '@/domain/drafts';
import { formatMoney } from '@/domain/money';
import { hasLink } from '@/domain/priceCheck';
import { isDue, PRIORITY_NAMES, STATUS_NAMES } from '@/domain/status';
import { STATUSES, type Status, type Wish } from '@/domain/types';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import { useWish } from '@/hooks/useLibrary';
import { useToday } from '@/hooks/useToday';
import { deviceLocale } from '@/services/device/locale';
import { showMessage, tellIfFails } from '@/stores/screen/messageStore';
import { changeStatus } from '@/stores/actions/planActions';
import { deleteWishes } from '@/stores/actions/wishActions';
import { column, outline, radius, row, sizes, spacing } from '@/theme';
import { ActionBar } from './ActionBar';
import { ComfortText } from '@/components/ui/ComfortText';
import { DetailPicture } from './DetailPicture';
import { Facts } from './Facts';
import { LinkActions } from './LinkActions';
import { PriceHistory } from './PriceHistory';
import { Purchase } from './Purchase';
import { Question } from './Question';
import { ScoreCard } from './ScoreCard';

export function WishDetail({ id }: { id: string }): ReactElement {
  const stored = useWish(id);
  // A wish that is being deleted stays on show until its screen has gone.
  const [leaving, setLeaving] = useState<Wish>();
  const wish = stored ?? leaving;
  if (!wish) return <NotFound what="Wish" />;

  const remove = async (leave = goBack): Promise<void> => {
    setLeaving(wish);
    if (!(await tellIfFails(deleteWishes([id])))) return setLeaving(undefined);
    leave();
    showMessage('Wish deleted');
  };
  return (
    <Screen>
      <TopBar>
        <IconButton icon="chevron-back" label="Back" onPress={goBack} />
      </TopBar>
      <Page key={id} wish={wish} onDelete={remove} />
      <ActionBar wish={wish} onDelete={() => remove()} />
    </Screen>
  );
}

interface PageProps {
  wish: Wish;
  onDelete: (leave?: () => void) => void;
}

/**
 * A due wish gives the picture's place to the question. Nothing above the status buttons changes
 * size with the status, so a tap on one never moves them.
 */
function Page({ wish, onDelete }: PageProps): ReactElement {
  const due = isDue(wish, useToday());
  const [asking, setAsking] = useState(due);
  if (due && !asking) setAsking(true);
  // A tap is answered with the top of the page, down to the question or the price. The rest follows.
  const whole = useAfterPaint();
  const height = useRef(0);
  const [minHeight, setMinHeight] = useState<number>();

  const choose = (status: Status): void => {
    // A page that got shorter would scroll back by itself.
    setMinHeight(height.current);
    if (status !== wish.status) void changeStatus(wish, status);
  };
  return (
    <ScrollView
      contentContainerStyle={[styles.page, { minHeight }]}
      onContentSizeChange={(_width, content) => (height.current = content)}
    >
      <View style={styles.top}>
        {asking ? (
          <>
            <View style={styles.beside}>
              <Picture small imagePath={wish.imagePath} name={wish.name} style={styles.thumbnail} />
              <Headline wish={wish} compact />
            </View>
            <Question wish={wish} onDelete={onDelete} />
          </>
        ) : (
          <>
            <DetailPicture wish={wish} />
            <Headline wish={wish} />
          </>
        )}
        {hasLink(wish) && <LinkActions wish={wish} />}
      </View>
      {whole && (
        <>
          <View style={styles.top}>
            <Choices
              label="Status"
              values={STATUSES}
              names={STATUS_NAMES}
              value={wish.status}
              onChange={choose}
            />
            <Badges wish={wish} />
          </View>
          {wish.status === 'purchased' && <Purchase wish={wish} />}
          {asking && hasPicture(wish) && <DetailPicture wish={wish} />}
          <Note caption="Why I want it" text={wish.whyIWantIt} />
          <PriceHistory wish={wish} />
          {wish.status !== 'purchased' && <ScoreCard wish={wish} />}
          <Facts wish={wish} />
          <Note caption="Notes" text={wish.notes} />
          <Note caption="Link" text={wish.url} lines={3} />
        </>
      )}
    </ScrollView>
  );
}

function Headline({ wish, compact }: { wish: Wish; compact?: boolean }): ReactElement {
  const { name, price, priceComfort, currency } = wish;
  return (
    <View style={styles.headline}>
      <Text variant={compact ? 'heading' : 'title'} role="heading" selectable style={styles.name}>
        {name}
      </Text>
      <Text variant={compact ? 'subheading' : 'heading'} quiet={price === null}>
        {price === null ? 'No price' : formatMoney(price, currency, deviceLocale())}
      </Text>
      <ComfortText variant="small" price={price} priceComfort={priceComfort} currency={currency} />
    </View>
  );
}

function Badges({ wish: { priority, decisionDate, status } }: { wish: Wish }): ReactElement {
  const today = useToday();
  return (
    <ChipRow>
      <Badge label={`${PRIORITY_NAMES[priority]} priority`} />
      {decisionDate !== null && status !== 'purchased' && (
        <Badge label={`Decide: ${describeDue(decisionDate, today, deviceLocale())}`} />
      )}
    </ChipRow>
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
    <View style={styles.note}>
      <Caption>{caption}</Caption>
      <Text selectable numberOfLines={lines}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { ...column, gap: spacing.lg, padding: spacing.md, paddingTop: 0 },
  top: { gap: spacing.md },
  beside: { ...row, gap: spacing.md },
  thumbnail: {
    ...outline,
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radius.md,
  },
  headline: { flexShrink: 1 },
  name: { marginBottom: spacing.xs },
  note: { gap: spacing.sm },
});
