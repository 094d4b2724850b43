import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChipRow } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Touchable } from '@/components/ui/Touchable';
import { centered, colors, radius, tagColors } from '@/theme';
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
      <ChipRow role="group" label="Tag">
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
      </ChipRow>
    </Field>
  );
}

const styles = StyleSheet.create({
  tag: {
    ...centered,
    flexBasis: '13%',
    flexGrow: 1,
    borderWidth: 2,
    borderColor: colors.clear,
    borderRadius: radius.md,
    backgroundColor: colors.wash,
  },
  chosen: { borderColor: colors.ink, backgroundColor: colors.card },
});
