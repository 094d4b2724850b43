import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { guardDoubleTap } from '@/stores/screen/pressStore';
import { sizes } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Cards shrink a little under the finger; everything else dims. */
  shrinks?: boolean;
  /** Lets every tap count, as on a stepper. By default a double tap acts once. */
  repeats?: boolean;
}

export function Touchable(props: TouchableProps): ReactElement {
  const { style, shrinks, repeats, onPress, ...rest } = props;
  const reducedMotion = useReducedMotion();
  const feedback = shrinks && !reducedMotion ? styles.shrunk : styles.dimmed;
  return (
    <Pressable
      role="button"
      onPress={onPress && !repeats ? guardDoubleTap(onPress) : onPress}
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
