import { useEffect, type ReactElement } from 'react';
import { openImport } from '@/components/import/openImport';
import { useWishesReady } from '@/hooks/library/useLibrary';
import type { Share } from '@/services/device/shares.types';
import { openEditor } from '@/services/navigation';
import { storePhoto } from '@/stores/edit';
import { showMessage } from '@/stores/screen/messageStore';
import { claimShare, endShare, useShareStore } from '@/stores/screen/shareStore';
import { AddWishSheet } from './AddWishSheet';
import { beginFromText, TOO_LONG_FOR_A_WISH } from './beginFromText';

const holdsLink = (text: string): boolean => /https?:\/\//i.test(text);

function showSkippedMessage({ skipped }: Share): void {
  if (skipped === 'picture')
    showMessage("Couldn't read the shared picture, or it is larger than 100 MB.");
  if (skipped === 'file') {
    showMessage('To add the wishes in a file, choose it in Import.', {
      label: 'Import',
      onPress: () => openImport(),
    });
  }
}

/** Gives the share's picture to the wish that it has become. */
function attachSharedPicture(id: string): void {
  const picture = claimShare();
  if (picture !== null) void storePhoto(id, picture);
}

function beginWithoutLink({ text, picture, skipped }: Share): void {
  // The words beside a file are its title.
  if (picture === null && (text === '' || skipped === 'file')) return endShare();
  const id = beginFromText(text);
  if (id === null) {
    endShare();
    return showMessage(TOO_LONG_FOR_A_WISH);
  }
  attachSharedPicture(id);
  openEditor(id, true);
}

/** Turns what another app has shared into a new wish, over whatever screen is open. */
export function ShareReceiver(): ReactElement | null {
  const ready = useWishesReady();
  const share = useShareStore((state) => (ready ? state.share : null));

  useEffect(() => {
    if (share === null) return;
    showSkippedMessage(share);
    if (!holdsLink(share.text)) beginWithoutLink(share);
  }, [share]);

  if (share === null || !holdsLink(share.text)) return null;
  return (
    <AddWishSheet
      key={share.text}
      shared={share.text}
      onBegun={attachSharedPicture}
      onClose={endShare}
    />
  );
}
