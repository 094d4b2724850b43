import { router, usePathname } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddWishSheet } from '@/components/capture/AddWishSheet';
import { ListEditor } from '@/components/lists/ListEditor';
import { BarButton } from '@/components/ui/BarButton';
import { Icon } from '@/components/ui/Icon';
import { FootBar } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import { useSelectionStore } from '@/stores/screen/selectionStore';
import { centered, colors, radius, row, sizes, spacing } from '@/theme';
import { goHome } from '@/services/navigation';
import { PlainStack } from './PlainStack';

/** Lists home, the wishlist view and Settings, over the bottom bar that they share. */
export function MainFrame(): ReactElement {
  return (
    <View style={styles.frame}>
      <PlainStack />
      <BottomBar />
    </View>
  );
}

function BottomBar(): ReactElement | null {
  const selecting = useSelectionStore(({ ticked }) => ticked !== null);
  const path = usePathname();
  const [adding, setAdding] = useState<'list' | 'wish' | null>(null);
  const close = (): void => setAdding(null);
  // While wishes are being selected, the selection bar replaces this one.
  if (selecting) return null;
  return (
    <FootBar>
      <Buttons atHome={path === '/'} inSettings={path === '/settings'} onAdd={setAdding} />
      {adding === 'list' && <ListEditor onClose={close} />}
      {adding === 'wish' && (
        <AddWishSheet listId={/^\/list\/(.+)/.exec(path)?.[1]} onClose={close} />
      )}
    </FootBar>
  );
}

interface ButtonsProps {
  atHome: boolean;
  inSettings: boolean;
  onAdd: (what: 'list' | 'wish') => void;
}

const Buttons = memo(function Buttons({ atHome, inSettings, onAdd }: ButtonsProps): ReactElement {
  return (
    <View style={styles.bar}>
      <BarButton
        label="Lists"
        icon={inSettings ? 'albums-outline' : 'albums'}
        color={inSettings ? colors.quiet : colors.ink}
        onPress={() => atHome || goHome()}
      />
      <Touchable
        aria-label={atHome ? 'Add list' : 'Add wish'}
        onPress={() => onAdd(atHome ? 'list' : 'wish')}
        style={styles.add}
      >
        <Icon name="add" size={spacing.xl} color={colors.card} />
      </Touchable>
      <BarButton
        label="Settings"
        icon={inSettings ? 'settings' : 'settings-outline'}
        color={inSettings ? colors.ink : colors.quiet}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { flex: 1 },
  bar: row,
  add: {
    ...centered,
    width: sizes.field,
    height: sizes.field,
    borderRadius: radius.pill,
    backgroundColor: colors.ink,
  },
});
