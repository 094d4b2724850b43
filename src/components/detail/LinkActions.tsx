import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckPricesSheet } from '@/components/planner/CheckPricesSheet';
import { openWishLink } from '@/components/planner/openWishLink';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { shopHost } from '@/domain/links/links';
import type { Linked } from '@/domain/prices/priceCheck';
import { cardBox, row, sizes, spacing } from '@/theme';

export function LinkActions({ wish }: { wish: Linked }): ReactElement {
  const [checking, setChecking] = useState(false);
  const open = (): void => openWishLink(wish);
  return (
    <View style={styles.pair}>
      <LinkButton icon="open-outline" label="Open link" shop={shopHost(wish.url)} onPress={open} />
      <LinkButton icon="refresh-outline" label="Check price" onPress={() => setChecking(true)} />
      {checking && <CheckPricesSheet wishes={[wish]} onClose={() => setChecking(false)} />}
    </View>
  );
}

interface ButtonProps {
  icon: IconName;
  label: string;
  shop?: string;
  onPress: () => void;
}

function LinkButton({ icon, label, shop, onPress }: ButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={shop ? `${label}, ${shop}` : label}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={sizes.smallIcon + spacing.xs} />
      <View style={styles.words}>
        <Text variant="strong" maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
        {shop !== undefined && (
          // The end of a host names the shop, so a long one is cut at its start.
          <Text
            variant="caption"
            quiet
            numberOfLines={1}
            ellipsizeMode="head"
            maxFontSizeMultiplier={1.4}
          >
            {shop}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.sm },
  button: {
    ...cardBox,
    ...row,
    flex: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  words: { flexShrink: 1 },
});
