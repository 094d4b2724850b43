import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type TextStyle, type ViewStyle } from 'react-native';
import { StatusBadge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import type { CellContent, Fact } from '@/domain/browse/cellContent';
import { wishCost } from '@/domain/wish/cost';
import { STATUS_NAMES } from '@/domain/wish/status';
import type { Status, Wish } from '@/domain/types';
import { colors, row, spacing, tones, type } from '@/theme';
import { FACT_SCALE, type CellSize } from './cellSize';
import { allotLines, FACT_GAP, fitDetails, fitPrice, detailShrink, isCompactRow } from './textFit';

interface Props {
  wish: Wish;
  content: CellContent;
  size: CellSize;
  /** False where the cover bears the name. */
  showsName: boolean;
  style: ViewStyle;
}

/** A cell's name for screen readers: its visible words, in the order in which they are drawn. */
export function getCellLabel(wish: Wish, content: CellContent, size: CellSize): string {
  const { details, cost, shop } = content;
  const status = STATUS_NAMES[wish.status];
  const facts = content.facts.map(({ text }) => text).concat(shop ?? []);
  if (!isCompactRow(size)) return [wish.name].concat(details, cost, status, facts).join(', ');
  if (size.stacked) return [wish.name].concat(details, facts, cost, status).join(', ');
  return [wish.name, cost].concat(details, facts, status).join(', ');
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
  const price = {
    text: content.cost,
    small,
    quiet: wishCost(wish, 'one') === null,
    ...fitPrice(content.cost, size),
  };
  const priceLine = <PriceAndStatus {...price} status={wish.status} />;
  const facts = content.facts.map((fact, at) => <FactText key={at} {...fact} />);

  if (isCompactRow(size)) {
    return (
      <View style={style}>
        <View style={styles.line}>
          {name}
          {!stacked && <Price {...price} style={styles.atEnd} />}
        </View>
        <View style={styles.line}>
          <View style={[styles.line, styles.fill]}>
            {details}
            {facts}
          </View>
          {!stacked && <StatusBadge status={wish.status} />}
        </View>
        {stacked && priceLine}
      </View>
    );
  }
  const factsHeight = Math.ceil(lines.facts * type.caption.lineHeight * textScale);
  return (
    <View style={style}>
      {name}
      {details}
      {priceLine}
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
  style?: TextStyle;
}

function Price({ text, small, quiet, fontSize, style }: PriceProps): ReactElement {
  return (
    <Text
      variant={small ? 'caption' : 'small'}
      quiet={quiet}
      numberOfLines={1}
      maxFontSizeMultiplier={FACT_SCALE}
      style={[style, fontSize !== undefined && { fontSize }]}
    >
      {text}
    </Text>
  );
}

const PriceAndStatus = memo(function PriceAndStatus({
  status,
  ...price
}: PriceProps & { status: Status }): ReactElement {
  return (
    <View style={styles.priceLine}>
      <Price {...price} />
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
  name: { alignSelf: 'flex-start', flexShrink: 1, maxWidth: '100%' },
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
  line: { ...row, gap: FACT_GAP, overflow: 'hidden' },
  fill: { flex: 1 },
  atEnd: { flexShrink: 0, marginStart: 'auto' },
});
