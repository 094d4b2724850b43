import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { nameSection, type Section } from '@/domain/browse/sections';
import { formatTotal } from '@/domain/planning/totals';
import { countWishes } from '@/domain/text/text';
import type { Money } from '@/domain/types';
import { deviceLocale } from '@/services/device/locale';
import { setTicks, useSelectionStore } from '@/stores/screen/selectionStore';
import { centered, colors, column, row, sizes, spacing } from '@/theme';
import { FACT_SCALE, type CellSize } from './cellSize';
import { fitHeadingSum, fitsHeadingLine } from './textFit';
import { Tick, type TickState } from './Tick';

interface Props {
  section: Section;
  folded: boolean;
  size: CellSize;
  /** How far it moves while it sticks to the top. */
  travel: number;
  getSum: (section: Section) => Money[];
  onFold: (section: Section, folded: boolean) => void;
}

function getTickState({ wishes }: Section, ticked: ReadonlySet<string>): TickState {
  if (wishes.every(({ id }) => ticked.has(id))) return true;
  return wishes.some(({ id }) => ticked.has(id)) && 'mixed';
}

/** A section's name, count and sum. A tap folds it, or ticks its wishes while the user selects. */
export const SectionHeading = memo(function SectionHeading(props: Props): ReactElement {
  const { section, folded, size, travel, getSum, onFold } = props;
  const locale = deviceLocale();
  const tickState = useSelectionStore(({ ticked }) => ticked && getTickState(section, ticked));
  const sums = useMemo(() => getSum(section), [getSum, section]);
  const name = nameSection(section, locale);
  const sum = formatTotal(sums, locale);
  // "2 paused, 1 purchased" is its own count.
  const count = section.kind === 'inactive' ? null : countWishes(section.wishes.length, locale);
  const label = [name, count, sum].filter(Boolean).join(', ');
  const stacked = sums.length > 1 || !fitsHeadingLine(name, `${count ?? ''} ${sum}`, size);
  const textWidth = size.headingWidth - (tickState === null ? 0 : sizes.touch);

  const words = (
    <View style={[styles.words, !stacked && styles.line]}>
      <Text
        variant={section.kind === 'inactive' ? 'small' : 'subheading'}
        numberOfLines={1}
        maxFontSizeMultiplier={FACT_SCALE}
        style={styles.shrinking}
      >
        {name}
      </Text>
      <View style={[styles.line, !stacked && styles.spread]}>
        {count !== null && (
          <Text variant="caption" quiet maxFontSizeMultiplier={FACT_SCALE} style={styles.whole}>
            {count}
          </Text>
        )}
        {sum !== '' && (
          <Text
            variant={stacked ? 'caption' : 'label'}
            numberOfLines={1}
            maxFontSizeMultiplier={FACT_SCALE}
            style={styles.shrinking}
          >
            {fitHeadingSum(sums, count ?? '', textWidth, locale)}
          </Text>
        )}
      </View>
    </View>
  );
  const chevron = <Icon name={folded ? 'chevron-down' : 'chevron-up'} size={sizes.smallIcon} />;
  // A press is measured against where the heading was laid out, not where it has stuck.
  const pressRetentionOffset = { top: travel + spacing.md, bottom: travel + spacing.md };
  const foldProps = {
    'aria-expanded': !folded,
    onPress: () => onFold(section, !folded),
    pressRetentionOffset,
  };
  const toggleTicks = (): void => {
    const ticking = tickState !== true;
    setTicks(section.wishes, ticking);
    // What is ticked should not be out of sight.
    if (ticking && folded) onFold(section, false);
  };

  return (
    <View
      role="heading"
      testID="section"
      style={[styles.bar, { height: size.headingBar }, size.layout === 'list' && styles.overRows]}
    >
      {tickState === null ? (
        <Touchable aria-label={label} {...foldProps} style={[styles.main, styles.alone]}>
          {words}
          {chevron}
        </Touchable>
      ) : (
        <>
          <Touchable
            role="checkbox"
            aria-label={label}
            aria-checked={tickState}
            onPress={toggleTicks}
            pressRetentionOffset={pressRetentionOffset}
            style={styles.main}
          >
            <Tick state={tickState} />
            {words}
          </Touchable>
          <Touchable
            aria-label={`${folded ? 'Unfold' : 'Fold'} ${name}`}
            {...foldProps}
            style={styles.fold}
          >
            {chevron}
          </Touchable>
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.page },
  overRows: { ...column, borderBottomWidth: 1, borderColor: colors.hairline },
  main: { ...row, flex: 1, gap: spacing.sm + spacing.xs, paddingStart: spacing.md },
  alone: { gap: spacing.sm, paddingEnd: spacing.md },
  fold: { ...centered, width: sizes.field },
  words: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  spread: { flexGrow: 1, justifyContent: 'space-between' },
  shrinking: { flexShrink: 1 },
  whole: { flexShrink: 0 },
});
