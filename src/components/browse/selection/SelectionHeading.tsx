import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Browsing } from '../useBrowse';
import { useEscapeToDismiss } from '@/hooks/accessibility/useEscapeToDismiss';
import { useAnnouncement } from '@/hooks/accessibility/useAnnouncement';
import { deviceLocale } from '@/services/device/locale';
import { selectOnly, stopSelecting } from '@/stores/screen/selectionStore';
import { useSheetStore } from '@/stores/screen/sheetStore';
import { centered, row, spacing } from '@/theme';
import { useSelected } from './useSelected';

/** Back and Escape close an open sheet first. */
function stopUnlessCovered(): void {
  if (useSheetStore.getState().open === 0) stopSelecting();
}

interface Props {
  view: Browsing;
  /** Buttons for the end of the line. */
  children: ReactNode;
}

export function SelectionHeading({ view, children }: Props): ReactElement {
  const selected = useSelected(view.wishes);
  const selectedHere = useSelected(view.tabWishes);
  const all = selectedHere.length > 0 && selectedHere.length === view.tabWishes.length;
  const count = `${selected.length.toLocaleString(deviceLocale())} selected`;
  const toggleLabel = all ? 'Select none' : 'Select all';
  useAnnouncement(count);
  useEscapeToDismiss(stopUnlessCovered);
  // The last wish may have left the view, and this heading with it.
  useEffect(() => stopSelecting, []);

  const toggleAll = (): void => {
    selectOnly(all ? [] : selected.concat(view.tabWishes).map(({ id }) => id));
    // What is ticked should not be out of sight.
    if (!all) view.setFolded(view.sections, false);
  };

  return (
    <View style={styles.line}>
      <IconButton icon="close" label="Stop selecting" onPress={stopSelecting} />
      <View aria-live="polite" style={styles.words}>
        <Text variant="subheading" role="heading" maxFontSizeMultiplier={1.2}>
          {count}
        </Text>
      </View>
      <Touchable aria-label={toggleLabel} onPress={toggleAll} style={styles.toggle}>
        <Text variant="strong" maxFontSizeMultiplier={1.2}>
          {toggleLabel}
        </Text>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { ...row, padding: spacing.xs },
  words: { flex: 1 },
  toggle: { ...centered, paddingHorizontal: spacing.sm },
});
