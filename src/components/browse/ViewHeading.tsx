import { router } from 'expo-router';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { goBack } from '@/services/navigation';
import { ListPicker } from '@/components/lists/ListPicker';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { row, sizes, spacing } from '@/theme';

/** The rough width of a letter of the title. A name that would be cut gets a smaller font. */
const LETTER_WIDTH = 12;
const BUTTONS_WIDTH = 4 * sizes.touch + spacing.xl;

interface Props {
  viewId: string;
  name: string;
  /** Makes room for one more button. */
  compact?: boolean;
  /** Buttons for the end of the line. */
  children?: ReactNode;
}

export function ViewHeading({ children, ...title }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <IconButton icon="chevron-back" label="Back" onPress={goBack} />
      <ListSwitcher {...title} />
      {children}
    </View>
  );
}

const ListSwitcher = memo(function ListSwitcher({ viewId, name, compact }: Props): ReactElement {
  const { width } = useWindowDimensions();
  const small = compact || name.length * LETTER_WIDTH > width - BUTTONS_WIDTH;
  const [switching, setSwitching] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${name}, switch list`}
        onPress={() => setSwitching(true)}
        style={styles.switcher}
      >
        <Text
          variant={small ? 'subheading' : 'title'}
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          {name}
        </Text>
        <Icon name="chevron-down" size={sizes.smallIcon} />
      </Touchable>
      {switching && (
        <ListPicker
          withAllWishes
          title="Switch list"
          value={viewId}
          onChoose={(id) => router.setParams({ id })}
          onClose={() => setSwitching(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  line: { ...row, padding: spacing.xs },
  switcher: { ...row, flex: 1, gap: spacing.xs },
  name: { flexShrink: 1 },
});
