import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Picture } from '@/components/ui/Picture';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { getCellContent, type CellSubject } from '@/domain/browse/cellContent';
import { quickSteps } from '@/domain/wish/status';
import type { Wish } from '@/domain/types';
import { deviceLocale } from '@/services/device/locale';
import { changeStatus } from '@/stores/actions/planActions';
import { selectOnly, setTicks } from '@/stores/screen/selectionStore';
import type { CellSize } from './cellSize';
import { getCellStyles } from './cellStyles';
import { CellTexts, getCellLabel } from './CellTexts';
import { Cover } from './Cover';
import { Tick } from './Tick';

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
  if (ticked !== undefined) {
    return {
      role: 'checkbox',
      'aria-checked': ticked,
      onPress: () => setTicks([wish], !ticked),
      // Android ignores the removal of this prop, so a reused view would keep its former actions.
      accessibilityActions: [],
    };
  }
  const steps = quickSteps(wish.status).map(({ label, to }) => ({ name: to, label }));
  return {
    onPress: () => onOpen(wish),
    onLongPress: () => onMenu(wish),
    accessibilityActions: [...steps, SELECT, MENU],
    onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
      // Android still passes on any action that this view has ever had.
      const step = steps.find(({ name }) => name === actionName);
      if (step) void changeStatus(wish, step.name);
      else if (actionName === MENU.name) onMenu(wish);
      else if (actionName === SELECT.name) selectOnly([wish.id]);
    },
  };
}

/** A tile or a row. Both are the same views in other styles, so a switch loads no picture again. */
export const WishCell = memo(function WishCell(props: Props): ReactElement {
  const { wish, size, top, left, ticked } = props;
  const styles = getCellStyles(size);
  const isTile = size.layout === 'grid';
  const hasCover = wish.imagePath === null;
  const content = getCellContent(props, size, deviceLocale());
  return (
    <Touchable
      testID={isTile ? 'wish-tile' : 'wish-row'}
      shrinks={isTile}
      aria-label={getCellLabel(wish, content, size)}
      style={[
        { top, left, width: size.width, height: size.cellHeight },
        styles.cell,
        ticked && styles.ticked,
      ]}
      {...getPressProps(props)}
    >
      {ticked !== undefined && (
        <View style={styles.tick}>
          <Tick state={ticked} />
        </View>
      )}
      {hasCover ? (
        <Cover name={wish.name} size={size} style={styles.picture} />
      ) : (
        <Picture
          small={!isTile}
          name={wish.name}
          imagePath={wish.imagePath}
          style={styles.picture}
        />
      )}
      <CellTexts
        wish={wish}
        content={content}
        size={size}
        showsName={!(isTile && hasCover)}
        style={styles.text}
      />
    </Touchable>
  );
});
