import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePathname } from 'expo-router';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useEscapeToDismiss } from '@/hooks/accessibility/useEscapeToDismiss';
import { registerOpenSheet } from '@/stores/screen/sheetStore';
import { centered, colors, outline, radius, row, spacing } from '@/theme';
import { useZoom } from './useZoom';

const BUTTON_STEP = 1.6;

interface Props {
  uri: string;
  alt: string;
  onClose: () => void;
}

/** A picture over the whole screen. Pinch, drag and double tap, or the buttons, zoom it. */
export function PictureViewer(props: Props): ReactElement {
  const { onClose } = props;
  // A tapped reminder can change the screen underneath, which must then be shown.
  const path = usePathname();
  const [openedOn] = useState(path);
  useEffect(() => {
    if (path !== openedOn) onClose();
  }, [path, openedOn, onClose]);
  useEscapeToDismiss(onClose);
  useEffect(registerOpenSheet, []);
  return (
    <Portal>
      <ZoomedPicture {...props} />
    </Portal>
  );
}

function ZoomedPicture({ uri, alt, onClose }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [ratio, setRatio] = useState(1);
  const { gesture, style, limit, zoomBy } = useZoom(ratio);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={alt}
      onAccessibilityEscape={onClose}
      style={styles.viewer}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[styles.picture, style]}>
            <Image
              source={{ uri }}
              contentFit="contain"
              cachePolicy="memory"
              allowDownscaling={false}
              accessible
              accessibilityLabel={alt}
              onLoad={({ source }) => setRatio(source.width / source.height || 1)}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.buttons, { top: insets.top + spacing.sm }]}>
        <RoundButton icon="close" label="Close" onPress={onClose} />
      </View>
      <View style={[styles.buttons, { bottom: insets.bottom + spacing.md }]}>
        <RoundButton
          icon="remove"
          label="Zoom out"
          disabled={limit === 'min'}
          onPress={() => zoomBy(1 / BUTTON_STEP)}
        />
        <RoundButton
          icon="add"
          label="Zoom in"
          disabled={limit === 'max'}
          onPress={() => zoomBy(BUTTON_STEP)}
        />
      </View>
    </View>
  );
}

interface ButtonProps {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

function RoundButton({ icon, label, disabled, onPress }: ButtonProps): ReactElement {
  return (
    <Touchable
      repeats
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} color={disabled ? colors.faint : colors.ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  viewer: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: colors.photo },
  // A browser would drag the image itself.
  picture: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  buttons: { ...row, position: 'absolute', end: spacing.md, gap: spacing.sm },
  button: { ...outline, ...centered, borderRadius: radius.pill, backgroundColor: colors.card },
});
