import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Progress } from '@/components/ui/Progress';
import { FootBar } from '@/components/ui/Screen';
import { countWishes } from '@/domain/text';
import type { Wish } from '@/domain/types';
import { useOffline } from '@/hooks/useOffline';
import { deviceLocale } from '@/services/device/locale';
import { hasLink } from '@/domain/priceCheck';
import { loadImportedDetails } from '@/stores/actions/importActions';
import { showMessage, tellIfFails } from '@/stores/screen/messageStore';
import { column, spacing } from '@/theme';
import { useShowImported } from './useShowImported';

/** Offers to load the imported links, which is the import's only request. */
export function DetailsStep({ wishes }: { wishes: readonly Wish[] }): ReactElement {
  const linked = useMemo(() => wishes.filter(hasLink), [wishes]);
  const showImported = useShowImported();
  const offline = useOffline();
  const [asked, setAsked] = useState<number | null>(null);
  const stop = useRef<AbortController>(null);
  const left = useRef(false);
  useEffect(() => {
    left.current = false;
    return () => {
      left.current = true;
      stop.current?.abort();
    };
  }, []);

  const locale = deviceLocale();
  const total = countWishes(linked.length, locale);
  const load = async (): Promise<void> => {
    if (offline) return showMessage("You're offline. Try again once you are connected.");
    let [done, loaded] = [0, 0];
    setAsked(0);
    stop.current = new AbortController();
    const loading = loadImportedDetails(linked, stop.current, (hasDetails) => {
      loaded += hasDetails ? 1 : 0;
      setAsked((done += 1));
    });
    if (await tellIfFails(loading)) {
      showMessage(
        `Loaded details for ${loaded === linked.length ? total : `${loaded.toLocaleString(locale)} of ${total}`}`
      );
    }
    if (!left.current) showImported(wishes);
  };

  if (asked !== null) {
    return (
      <View style={styles.loading}>
        <Progress
          label={`Loading details: ${asked.toLocaleString(locale)} of ${total}`}
          done={asked}
          total={linked.length}
          onCancel={() => stop.current?.abort()}
        />
      </View>
    );
  }
  return (
    <>
      <EmptyState
        icon="images-outline"
        title="Add pictures and prices?"
        text={`${total} came with a link. The app can ask ${linked.length === 1 ? 'its shop' : 'their shops'} and fill in what is missing. What you wrote stays.`}
        action="Load details"
        onPress={load}
      />
      <FootBar>
        <Button kind="outlined" label="Not now" onPress={() => showImported(wishes)} />
      </FootBar>
    </>
  );
}

const styles = StyleSheet.create({
  loading: { ...column, flex: 1, justifyContent: 'center', padding: spacing.md },
});
