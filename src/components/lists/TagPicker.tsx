import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { Touchable } from '@/components/ui/Touchable';
import { centered, colors, radius, sizes, tagColors } from '@/theme';
import { ListTag } from './ListTag';

const TAGS = Object.entries({
  Gift: '🎁',
  Birthday: '🎂',
  Home: '🏠',
  Work: '💻',
  Sport: '👟',
  Clothes: '👗',
  Books: '📚',
  Travel: '✈️',
  Garden: '🌱',
  Music: '🎧',
  Kitchen: '🍳',
  Baby: '🧸',
  ...tagColors,
});

interface Props {
  value: string | null;
  onChange: (tag: string | null) => void;
}

/** Tapping the chosen tag again takes it off. */
export function TagPicker({ value, onChange }: Props): ReactElement {
  return (
    <Field label="Tag (optional)">
      <View role="group" aria-label="Tag" style={styles.grid}>
        {TAGS.map(([name, tag]) => (
          <Touchable
            key={tag}
            role="checkbox"
            aria-checked={tag === value}
            aria-label={`${name} tag`}
            onPress={() => onChange(tag === value ? null : tag)}
            style={[styles.tag, tag === value && styles.chosen]}
          >
            <ListTag tag={tag} />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Six fit the narrowest phone only with no gap, so their borders part them.
  tag: {
    ...centered,
    flexBasis: '16%',
    minHeight: sizes.field,
    flexGrow: 1,
    borderWidth: 2,
    borderColor: colors.page,
    borderRadius: radius.md,
    backgroundColor: colors.wash,
  },
  chosen: { borderColor: colors.ink, backgroundColor: colors.card },
});
