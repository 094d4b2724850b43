import { useMemo, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { findByLink, readLink } from '@/domain/links/links';
import { quoted } from '@/domain/text/text';
import { useWishes } from '@/hooks/library/useLibrary';
import { findList } from '@/stores/library/libraryStore';

export const LINK_KEYBOARD = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
  placeholder: 'https://',
} as const;

/** Offers https:// in front of text that lacks only that. */
export function LinkCompletion({
  text,
  onAccept,
}: {
  text: string;
  onAccept: (url: string) => void;
}): ReactElement | null {
  const reading = readLink(text);
  if (reading.ok || reading.suggestion === null) return null;
  const { suggestion } = reading;
  return (
    <ChipRow>
      <Chip label={`Use ${suggestion}`} onPress={() => onAccept(suggestion)} />
    </ChipRow>
  );
}

interface SavedProps {
  text: string;
  /** The wish being edited, which does not count. */
  ownId?: string;
  onOpen: (wishId: string) => void;
}

export function AlreadySaved({ text, ownId, onOpen }: SavedProps): ReactElement | null {
  const wishes = useWishes();
  const saved = useMemo(() => {
    const reading = readLink(text);
    return reading.ok ? findByLink(wishes, reading.url).find(({ id }) => id !== ownId) : undefined;
  }, [text, wishes, ownId]);
  if (!saved) return null;
  const list = findList(saved.wishlistId)?.name;
  return (
    <Notice
      text={`This link is already saved as ${quoted(saved.name)} in ${list}. You can add it again.`}
    >
      <Button kind="outlined" label="Open that wish" onPress={() => onOpen(saved.id)} />
    </Notice>
  );
}
