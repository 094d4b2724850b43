import { memo, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { StatusBadge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { describeCost } from '@/domain/browse/captions';
import { SIGNAL_NAMES } from '@/domain/browse/signals';
import { wishCost } from '@/domain/wish/cost';
import { quickSteps, STATUS_NAMES } from '@/domain/wish/status';
import type { Status, Wish } from '@/domain/types';
import { deviceLocale } from '@/services/device/locale';
import { changeStatus } from '@/stores/actions/planActions';
import { selectOnly, toggleTick } from '@/stores/screen/selectionStore';
import { colors, sizes, type } from '@/theme';
import { FACT_SCALE, ROOM_FOR, type CellSize } from './cellSize';
import { LOOKS, styles } from './cellStyles';
import { Fact, Name } from './CellTexts';
import { getCellTexts, type CellSubject } from './cellWords';

/** The width of a digit of the body font, as a share of its size. */
const DIGIT_WIDTH = 0.53;

interface Props extends CellSubject {
  size: CellSize;
  top: number;
  left: number;
  /** None unless the user is selecting. */
  ticked: boolean | undefined;
  onOpen: (wish: Wish) => void;
  onMenu: (wish: Wish) => void;
}

const SELECT = { name: 'select', label: 'Select' };
const MENU = { name: 'menu', label: 'More actions' };

/** What a cell does when touched, and offers to a screen reader. */
function getPressProps({ wish, ticked, onOpen, onMenu }: Props): Omit<TouchableProps, 'children'> {
  if (ticked !== undefined)
    return { role: 'checkbox', 'aria-checked': ticked, onPress: () => toggleTick(wish.id) };
  const steps = quickSteps(wish.status).map(({ label, to }) => ({ name: to, label }));
  return {
    onPress: () => onOpen(wish),
    onLongPress: () => onMenu(wish),
    accessibilityActions: [...steps, SELECT, MENU],
    onAccessibilityAction: ({ nativeEvent: { actionName } }: AccessibilityActionEvent) => {
      if (actionName === MENU.name) onMenu(wish);
      else if (actionName === SELECT.name) selectOnly([wish.id]);
      else void changeStatus(wish, actionName as Status);
    },
  };
}

/**
 * A tile, a small tile or a row. All three are the same views in other styles, so a switch of layout
 * makes none anew and loads no picture again.
 */
export const WishCell = memo(function WishCell(props: Props): ReactElement {
  const { wish, signal, size, top, left, ticked } = props;
  const { look, width, cellHeight: height, room, stacked, factsHeight } = size;
  const own = LOOKS[look];
  const [isRow, isSmall] = [look === 'row', look === 'smallTile'];
  const { score, facts, spoken } = getCellTexts(props, size);
  const cost = describeCost(wish, deviceLocale());
  const costRoom = isRow && !stacked ? room - ROOM_FOR.status : room;
  // A price too long for its room is set smaller, never cut.
  const fitting = costRoom / (cost.length * DIGIT_WIDTH);
  const tooLong = fitting < (isSmall ? type.caption : type.small).fontSize;
  // IndexedWish from the end, where a tile and a row say the same.
  const factTexts = facts.map((fact, at) => (
    <Fact
      key={facts.length - at}
      text={fact}
      signal={signal && fact === SIGNAL_NAMES[signal] ? signal : null}
    />
  ));

  return (
    <Touchable
      testID={isRow ? 'wish-row' : 'wish-tile'}
      shrinks={!isRow}
      aria-label={[wish.name, cost, STATUS_NAMES[wish.status], ...spoken].join(', ')}
      style={[{ top, left, width, height }, own.cell, ticked && own.ticked]}
      {...getPressProps(props)}
    >
      <Picture
        small={look !== 'tile'}
        name={wish.name}
        imagePath={wish.imagePath}
        style={own.picture}
      />
      <View style={own.words}>
        <Name name={wish.name} small={isSmall} besideTick={ticked !== undefined} />
        <View style={[isSmall && { height: 2 * factsHeight }, styles.line, own.line]}>
          <Text
            variant={isSmall ? 'caption' : 'small'}
            quiet={wishCost(wish, 'one') === null}
            numberOfLines={1}
            maxFontSizeMultiplier={FACT_SCALE}
            style={[(!isRow || stacked) && styles.whole, tooLong && { fontSize: fitting }]}
          >
            {cost}
          </Text>
          <StatusBadge status={wish.status} compact={isSmall || room < ROOM_FOR.status} />
          {score !== null && (
            <Text variant="caption" quiet maxFontSizeMultiplier={FACT_SCALE}>
              {score}
            </Text>
          )}
          {isSmall && factTexts}
        </View>
        {!isSmall && (
          <View
            style={[isRow ? { maxHeight: factsHeight } : { height: factsHeight }, styles.facts]}
          >
            {factTexts}
          </View>
        )}
        {ticked !== undefined && (
          <View style={own.tick}>
            <Icon
              name={ticked ? 'checkmark-circle' : 'ellipse-outline'}
              size={isSmall ? sizes.smallIcon : sizes.icon}
              color={ticked ? colors.ink : colors.quiet}
            />
          </View>
        )}
      </View>
    </Touchable>
  );
});
