import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useOffline } from '@/hooks/device/useOffline';
import { centered, colors, sizes } from '@/theme';

const PATIENCE_MS = 3000;

/** No ad service is connected: the banner is this fixed placeholder, and makes no request. */
const loadPlaceholder = async (): Promise<ReactElement> => (
  <Text variant="caption" quiet>
    Advertisement
  </Text>
);

/** Takes no room while offline, or when the banner is slow or refused. */
export function BannerSlot({
  load = loadPlaceholder,
}: {
  load?: () => Promise<ReactElement>;
}): ReactElement | null {
  const offline = useOffline();
  const [banner, setBanner] = useState<ReactElement | null>(null);

  useEffect(() => {
    if (offline) return;
    let wanted = true;
    const timer = setTimeout(() => (wanted = false), PATIENCE_MS);
    load().then(
      (loaded) => wanted && setBanner(loaded),
      () => undefined
    );
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [load, offline]);

  return offline || !banner ? null : <View style={styles.slot}>{banner}</View>;
}

const styles = StyleSheet.create({
  slot: { ...centered, height: sizes.banner, backgroundColor: colors.wash },
});
