import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ExpandableList } from '@/components/ui/ExpandableList';
import { Text } from '@/components/ui/Text';
import { quoted } from '@/domain/text/text';
import type { Wish, Wishlist } from '@/domain/types';
import { findList, findWish } from '@/stores/library/libraryStore';
import { cardBox, spacing } from '@/theme';

/** Goes by the name on this device, which is the one that the user knows. */
function describeVersion(later: Wish | Wishlist): string {
  const isWish = 'wishlistId' in later;
  const { name } = (isWish ? findWish(later.id) : findList(later.id)) ?? later;
  const renamed = name === later.name ? '' : `, which becomes ${quoted(later.name)}`;
  return `${isWish ? '' : 'The list '}${quoted(name)}${renamed}`;
}

interface Props {
  wishes: readonly Wish[];
  lists: readonly Wishlist[];
}

/** Names the wishes and lists that a backup has in a later version. */
export function LaterVersions({ wishes, lists }: Props): ReactElement {
  return (
    <View style={styles.card}>
      <ExpandableList
        items={[...lists, ...wishes]}
        renderItem={(later) => (
          <Text key={later.id} variant="small">
            {describeVersion(later)}
          </Text>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardBox, gap: spacing.xs, padding: spacing.md },
});
