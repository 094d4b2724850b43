import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { centered, outline, pastels, radius, sizes, spacing } from '@/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  text: string;
  action: string;
  onPress: () => void;
  /** A secondary action, under the button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, action, onPress, children }: Props): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.state}>
      <View style={styles.seal}>
        <Icon name={icon} size={spacing.xl} />
      </View>
      <Text variant="title" role="heading" style={styles.words}>
        {title}
      </Text>
      <Text quiet style={styles.words}>
        {text}
      </Text>
      <Button label={action} onPress={onPress} style={styles.button} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: { ...centered, flexGrow: 1, gap: spacing.sm, padding: spacing.md },
  seal: {
    ...outline,
    ...centered,
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radius.pill,
    backgroundColor: pastels[0],
  },
  words: { maxWidth: 2 * sizes.tile, textAlign: 'center' },
  button: { minWidth: sizes.tile, marginTop: spacing.sm },
});
