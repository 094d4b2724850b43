import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { LIMITS } from '@/domain/limits';
import { readQuantity } from '@/domain/wish/quantity';
import { editFields } from '@/stores/edit';
import { centered, colors, outline, sizes } from '@/theme';
import { DraftField } from './DraftField';
import { useFieldValue, type Editor } from './useEditor';

/** A stepper that can also be typed in. A step from text that is no quantity goes to 1. */
export const QuantityField = memo(function QuantityField({
  editor,
}: {
  editor: Editor;
}): ReactElement {
  const quantity = readQuantity(useFieldValue(editor, 'quantity'));
  const { fontScale } = useWindowDimensions();

  const stepper = (by: 1 | -1): ReactElement => {
    const next = quantity === null ? 1 : quantity + by;
    const atEnd = next < 1 || next > LIMITS.quantity;
    return (
      <Touchable
        repeats
        disabled={atEnd}
        aria-label={by > 0 ? 'One more' : 'One fewer'}
        onPress={() => editFields(editor.id, { quantity: String(next) })}
        style={styles.step}
      >
        <Icon name={by > 0 ? 'add' : 'remove'} color={atEnd ? colors.faint : colors.ink} />
      </Touchable>
    );
  };

  return (
    <View style={{ width: (2 + Math.max(1, fontScale)) * sizes.touch + 2 * outline.borderWidth }}>
      <DraftField
        editor={editor}
        name="quantity"
        label="Quantity"
        inputMode="numeric"
        selectTextOnFocus
        next="size"
        leading={stepper(-1)}
        trailing={stepper(1)}
      />
    </View>
  );
});

const styles = StyleSheet.create({ step: centered });
