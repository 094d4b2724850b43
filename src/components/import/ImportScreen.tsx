import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, TopBar } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { parseText } from '@/domain/import/source';
import { ImportError, type ParsedList } from '@/domain/import/types';
import type { Wish } from '@/domain/types';
import { useWishesReady } from '@/hooks/library/useLibrary';
import { useSingleRun } from '@/hooks/async/useSingleRun';
import { goBack } from '@/services/navigation';
import { runInSlices } from '@/services/scheduling/runInSlices';
import { beginImportEdits } from '@/stores/screen/importEditsStore';
import { usePastedListStore } from '@/stores/screen/pastedListStore';
import { PreviewStep } from './PreviewStep';
import { TextStep, type GetList } from './TextStep';

const UNREADABLE = "Couldn't read that. Try again, or copy the list and paste it.";

/** From a text or a file, through its preview, to the offer to load details. */
export function ImportScreen(): ReactElement {
  const ready = useWishesReady();
  const handed = usePastedListStore((state) => state.handed);
  const [list, setList] = useState<ParsedList | null>(null);
  const [imported, setImported] = useState<readonly Wish[] | null>(null);
  const [failure, setFailure] = useState<string>();
  const [reading, run] = useSingleRun();

  const read = (getList: GetList): void =>
    run(async () => {
      setFailure(undefined);
      setList(null);
      setImported(null);
      try {
        const given = await getList();
        const isText = typeof given === 'string';
        usePastedListStore.setState({ read: isText ? given : null });
        const parsed = isText ? await runInSlices(parseText(given)) : given;
        if (parsed) beginImportEdits(parsed);
        setList(parsed);
      } catch (error) {
        setFailure(error instanceof ImportError ? error.message : UNREADABLE);
      }
    });

  const startWith = useEffectEvent((text: string) => {
    usePastedListStore.setState({ handed: null });
    read(async () => text);
  });
  useEffect(() => {
    if (handed !== null && !reading) startWith(handed);
  }, [handed, reading]);

  return (
    <Screen>
      <TopBar>
        {list && ready && !imported ? (
          <IconButton icon="chevron-back" label="Back" onPress={() => setList(null)} />
        ) : (
          <IconButton icon="close" label="Close" onPress={goBack} />
        )}
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.3}>
          Import a list
        </Text>
      </TopBar>
      {list && ready ? (
        <PreviewStep list={list} imported={imported} onImported={setImported} />
      ) : (
        <TextStep busy={reading} failure={failure} onRead={read} />
      )}
    </Screen>
  );
}
