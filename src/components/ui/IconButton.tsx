import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { centered } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export const IconButton = memo(function IconButton({ icon, label, onPress }: Props): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} />
    </Touchable>
  );
});

const styles = StyleSheet.create({ button: centered });
