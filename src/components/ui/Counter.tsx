import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { countCharacters, maxCodeUnits } from '@/domain/text/text';
import { tones } from '@/theme';
import { Text } from './Text';

const SHOWN_FROM = 0.8;

/** A quick test of whether a text may need a counter. */
export const mayBeNearLimit = (text: string, limit: number): boolean =>
  text.length >= limit * SHOWN_FROM;

/** A character count that appears near the limit. Longer text is kept for the user to shorten. */
export function Counter({ text, limit }: { text: string; limit: number }): ReactElement | null {
  // Counting a pasted megabyte by characters would hold up every key press.
  const count = text.length > maxCodeUnits(limit) ? text.length : countCharacters(text.trim());
  if (count < limit * SHOWN_FROM) return null;
  return (
    <Text variant="caption" quiet style={count > limit && styles.over}>
      {`${count.toLocaleString('en')} / ${limit.toLocaleString('en')}`}
    </Text>
  );
}

const styles = StyleSheet.create({ over: { color: tones.red.text } });
