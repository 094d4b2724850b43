import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { goBack } from '@/services/navigation';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, TopBar } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { findSource } from '@/domain/import/source';
import { ImportRefusal, type Source } from '@/domain/import/types';
import type { Wish } from '@/domain/types';
import { useWish, useWishesReady } from '@/hooks/useLibrary';
import { useSingleRun } from '@/hooks/useSingleRun';
import { runInSlices } from '@/services/runInSlices';
import { hasLink } from '@/domain/priceCheck';
import { usePastedListStore } from '@/stores/screen/pastedListStore';
import { DetailsStep } from './DetailsStep';
import { PreviewStep } from './PreviewStep';
import { TextStep, type GetText } from './TextStep';
import { useShowImported } from './useShowImported';

interface Found {
  source: Source;
  fileName?: string;
  /** It was read from the text box. */
  typed: boolean;
}

const UNREADABLE = "Couldn't read that. Try again, or copy the list and paste it.";

/** From a text or a file, through its preview, to the offer to load details. */
export function ImportScreen(): ReactElement {
  const ready = useWishesReady();
  const showImported = useShowImported();
  const handed = usePastedListStore((state) => state.handed);
  const [found, setFound] = useState<Found | null>(null);
  const [failure, setFailure] = useState<string>();
  const [reading, run] = useSingleRun();
  const [imported, setImported] = useState<readonly Wish[]>([]);
  // Undo takes the wishes away, and so leads back to their preview.
  const stored = useWish(imported[0]?.id ?? '') !== undefined;

  const read = (getText: GetText): void =>
    run(async () => {
      setFailure(undefined);
      try {
        const given = await getText();
        if (!given) return;
        setFound({
          source: await runInSlices(findSource(given.text, given.name)),
          fileName: given.name,
          typed: given.text === usePastedListStore.getState().typed,
        });
      } catch (error) {
        setFailure(error instanceof ImportRefusal ? error.message : UNREADABLE);
      }
    });

  const startWith = useEffectEvent((text: string) => {
    usePastedListStore.setState({ handed: null });
    setFound(null);
    setImported([]);
    read(async () => ({ text }));
  });
  useEffect(() => {
    if (handed !== null && !reading) startWith(handed);
  }, [handed, reading]);

  const finish = (wishes: readonly Wish[]): void => {
    if (found?.typed) usePastedListStore.setState({ typed: '' });
    if (wishes.some(hasLink)) setImported(wishes);
    else showImported(wishes);
  };

  const previewing = found !== null && ready && !stored;
  return (
    <Screen>
      <TopBar>
        {previewing ? (
          <IconButton icon="chevron-back" label="Back" onPress={() => setFound(null)} />
        ) : (
          <IconButton icon="close" label="Close" onPress={goBack} />
        )}
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.3}>
          Import a list
        </Text>
      </TopBar>
      {found && ready ? (
        <PreviewStep
          source={found.source}
          fileName={found.fileName}
          hidden={stored}
          onImported={finish}
        />
      ) : (
        <TextStep busy={reading} failure={failure} onRead={read} />
      )}
      {stored && <DetailsStep wishes={imported} />}
    </Screen>
  );
}
