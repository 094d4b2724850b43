import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { StatusBadge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import type { CellContent, Fact } from '@/domain/browse/cellContent';
import { wishCost } from '@/domain/wish/cost';
import { STATUS_NAMES } from '@/domain/wish/status';
import type { Status, Wish } from '@/domain/types';
import { colors, row, spacing, tones, type } from '@/theme';
import { FACT_SCALE, type CellSize } from './cellSize';
import { allotLines, FACT_GAP, fitDetails, fitPrice, detailShrink } from './textFit';

interface Props {
  wish: Wish;
  content: CellContent;
  size: CellSize;
  /** False where the cover bears the name. */
  showsName: boolean;
  style: ViewStyle;
}

const isCompactRow = ({ layout, compact }: CellSize): boolean => compact && layout === 'list';

/** A cell's name for screen readers: its visible words, in the order in which they are drawn. */
export function getCellLabel(wish: Wish, content: CellContent, size: CellSize): string {
  const { details, cost, shop } = content;
  const price = [cost, STATUS_NAMES[wish.status]];
  const facts = content.facts.map(({ text }) => text).concat(shop ?? []);
  const rest = isCompactRow(size) ? facts.concat(price) : price.concat(facts);
  return [wish.name].concat(details, rest).join(', ');
}

export function CellTexts({ wish, content, size, showsName, style }: Props): ReactElement {
  const { layout, compact, stacked, textScale } = size;
  const small = compact && layout === 'grid';
  const lines = allotLines(content, size);

  const name = showsName && (
    <Name text={wish.name} small={small} lines={lines.name} maxScale={size.maxNameScale} />
  );
  const details = fitDetails(content, size).map((parts, line) =>
    parts.length === 1 ? (
      <Detail key={line} text={parts[0] as string} />
    ) : (
      <View key={line} style={[styles.details, isCompactRow(size) && styles.shrinking]}>
        {parts.map((text, at) => (
          <Detail key={at} text={text} shrink={detailShrink(text)} />
        ))}
      </View>
    )
  );
  const price = (
    <PriceAndStatus
      text={content.cost}
      small={small}
      quiet={wishCost(wish, 'one') === null}
      status={wish.status}
      style={isCompactRow(size) && !stacked ? styles.priceColumn : styles.priceLine}
      {...fitPrice(content.cost, size)}
    />
  );
  const facts = content.facts.map((fact, at) => <FactText key={at} {...fact} />);

  if (isCompactRow(size)) {
    return (
      <View style={[style, !stacked && styles.columns]}>
        <View style={!stacked && styles.firstColumn}>
          {name}
          <View style={styles.columns}>
            {details}
            {facts}
          </View>
        </View>
        {price}
      </View>
    );
  }
  const factsHeight = Math.ceil(lines.facts * type.caption.lineHeight * textScale);
  return (
    <View style={style}>
      {name}
      {details}
      {price}
      <View style={[{ maxHeight: factsHeight }, styles.facts]}>
        {facts}
        {content.shop !== null && <FactText text={content.shop} />}
      </View>
    </View>
  );
}

// These are the same on a tile and in a row, so a switch of layout does not draw them again.

interface TextProps {
  text: string;
  small: boolean;
}

const Name = memo(function Name({
  text,
  small,
  lines,
  maxScale,
}: TextProps & { lines: number; maxScale: number }): ReactElement {
  return (
    <Text
      variant={small ? 'label' : 'strong'}
      numberOfLines={lines}
      maxFontSizeMultiplier={maxScale}
      style={styles.name}
    >
      {text}
    </Text>
  );
});

interface PriceProps extends TextProps {
  quiet: boolean;
  fontSize?: number;
  status: Status;
  style: ViewStyle;
}

const PriceAndStatus = memo(function PriceAndStatus(props: PriceProps): ReactElement {
  const { text, small, quiet, fontSize, status, style } = props;
  return (
    <View style={style}>
      <Text
        variant={small ? 'caption' : 'small'}
        quiet={quiet}
        numberOfLines={1}
        maxFontSizeMultiplier={FACT_SCALE}
        style={fontSize !== undefined && { fontSize }}
      >
        {text}
      </Text>
      <StatusBadge status={status} />
    </View>
  );
});

const Detail = memo(function Detail({
  text,
  shrink,
}: {
  text: string;
  shrink?: number;
}): ReactElement {
  return (
    <Text
      variant="caption"
      numberOfLines={1}
      maxFontSizeMultiplier={FACT_SCALE}
      style={shrink === undefined ? styles.shrinking : { flexShrink: shrink }}
    >
      {text}
    </Text>
  );
});

const FactText = memo(function FactText({ text, emphasis }: Fact): ReactElement {
  return (
    <Text
      variant="caption"
      quiet
      numberOfLines={1}
      maxFontSizeMultiplier={FACT_SCALE}
      style={[styles.whole, emphasis && EMPHASES[emphasis]]}
    >
      {text}
    </Text>
  );
});

const EMPHASES = StyleSheet.create({
  soldOut: { color: tones.red.text },
  due: { color: tones.amber.text },
  dropped: { color: tones.green.text },
  underComfort: { color: tones.green.text },
  high: { color: colors.ink },
});

const styles = StyleSheet.create({
  name: { alignSelf: 'flex-start', maxWidth: '100%' },
  details: { ...row, gap: spacing.xs, overflow: 'hidden' },
  shrinking: { flexShrink: 1 },
  whole: { flexShrink: 0, maxWidth: '100%' },
  priceLine: { ...row, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.xs },
  // A fact that does not fit whole wraps to a line that is clipped, so no word is cut.
  facts: {
    ...row,
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    overflow: 'hidden',
    columnGap: FACT_GAP,
  },
  columns: { ...row, gap: FACT_GAP, overflow: 'hidden' },
  firstColumn: { flex: 1 },
  priceColumn: { alignItems: 'flex-end' },
});
