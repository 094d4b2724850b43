import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { sizes } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Cards shrink a little under the finger; everything else dims. */
  shrinks?: boolean;
}

export function Touchable({ style, shrinks, ...rest }: TouchableProps): ReactElement {
  const still = useReducedMotion();
  const feedback = shrinks && !still ? styles.shrunk : styles.dimmed;
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && feedback]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touch, minHeight: sizes.touch, userSelect: 'none' },
  shrunk: { transform: [{ scale: 0.97 }] },
  dimmed: { opacity: 0.6 },
});
