import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { centered, colors } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Pick<TouchableProps, 'disabled' | 'repeats'> {
  icon: IconName;
  label: string;
  color?: string;
  onPress: () => void;
}

/** An icon over a word, for the bars at the foot of a screen. */
export function BarButton(props: Props): ReactElement {
  const { icon, label, onPress, disabled, repeats } = props;
  const color = disabled ? colors.faint : (props.color ?? colors.ink);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      repeats={repeats}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} color={color} />
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2} style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { ...centered, flex: 1 } });
