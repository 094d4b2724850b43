import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';
import { useAnnouncement } from '@/hooks/accessibility/useAnnouncement';
import { colors, radius, row, spacing } from '@/theme';

export function LoadingLine({
  shop,
  onCancel,
}: {
  shop: string;
  onCancel: () => void;
}): ReactElement {
  const words = `Reading ${shop}…`;
  useAnnouncement(words);
  return (
    <View style={styles.line}>
      <ActivityIndicator aria-label="Loading details" color={colors.ink} />
      <Text numberOfLines={1} ellipsizeMode="middle" aria-live="polite" style={styles.words}>
        {words}
      </Text>
      <Button kind="plain" label="Cancel" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    ...row,
    gap: spacing.sm,
    paddingStart: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.wash,
  },
  words: { flex: 1 },
});
