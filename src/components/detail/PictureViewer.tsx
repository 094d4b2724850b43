import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePathname } from 'expo-router';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { fittedSize, MOST_ZOOM, movedBy, scaledBy, UNZOOMED, type Point } from './zoom';
import { useEscapeToDismiss } from '@/hooks/accessibility/useEscapeToDismiss';
import { registerOpenSheet } from '@/stores/screen/sheetStore';
import { centered, colors, outline, radius, row, spacing } from '@/theme';

const MIDDLE = { x: 0, y: 0 };
const BUTTON_STEP = 1.6;
const DOUBLE_TAP_STEP = 2.5;

interface Props {
  uri: string;
  alt: string;
  onClose: () => void;
}

/** A picture over the whole screen. Pinch, drag and double tap, or the buttons, zoom it. */
export function PictureViewer(props: Props): ReactElement {
  const { onClose } = props;
  // A tapped reminder opens its wish under the picture.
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
  const frame = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [ratio, setRatio] = useState(1);
  const [zoom, setZoom] = useState(UNZOOMED);
  const picture = fittedSize(frame, ratio);

  const scale = (factor: number, focus: Point): void =>
    setZoom((now) => scaledBy(now, factor, focus, frame, picture));
  const fromMiddle = (x: number, y: number): Point => ({
    x: x - frame.width / 2,
    y: y - frame.height / 2,
  });
  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) =>
        scale(scaleChange, fromMiddle(focalX, focalY))
      ),
    Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX: x, changeY: y }) =>
        setZoom((now) => movedBy(now, { x, y }, frame, picture))
      ),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(spacing.lg)
      .onStart(({ x, y }) => scale(zoom.scale > 1 ? 0 : DOUBLE_TAP_STEP, fromMiddle(x, y)))
  );
  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];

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
          <View style={[styles.picture, { transform }]}>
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
          </View>
        </View>
      </GestureDetector>
      <View style={[styles.buttons, { top: insets.top + spacing.sm }]}>
        <RoundButton icon="close" label="Close" onPress={onClose} />
      </View>
      <View style={[styles.buttons, { bottom: insets.bottom + spacing.md }]}>
        <RoundButton
          icon="remove"
          label="Zoom out"
          atEnd={zoom.scale === 1}
          onPress={() => scale(1 / BUTTON_STEP, MIDDLE)}
        />
        <RoundButton
          icon="add"
          label="Zoom in"
          atEnd={zoom.scale === MOST_ZOOM}
          onPress={() => scale(BUTTON_STEP, MIDDLE)}
        />
      </View>
    </View>
  );
}

interface ButtonProps {
  icon: IconName;
  label: string;
  atEnd?: boolean;
  onPress: () => void;
}

function RoundButton({ icon, label, atEnd, onPress }: ButtonProps): ReactElement {
  return (
    <Touchable repeats aria-label={label} disabled={atEnd} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={atEnd ? colors.faint : colors.ink} />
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
