import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

/** Chips under a field that fill it in one tap, with a caption that says what they are. */
export function Offers({
  caption,
  children,
}: {
  caption: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.offers}>
      <Text variant="small" quiet>
        {caption}
      </Text>
      <ChipRow role="group" label={caption}>
        {children}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ offers: { gap: spacing.xs } });
