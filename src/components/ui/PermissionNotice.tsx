import type { ReactElement, ReactNode } from 'react';
import { canOpenSystemSettings, openSystemSettings } from '@/services/device/system';
import { showMessage } from '@/stores/screen/messageStore';
import { Button } from './Button';
import { Notice } from './Notice';

function openSettings(): void {
  if (canOpenSystemSettings)
    openSystemSettings().catch(() => showMessage("Couldn't open the settings."));
  else showMessage("A page can't open the browser's settings. Use the icon beside the address.");
}

/** Explains a refused permission and leads to where it can be given. */
export function PermissionNotice({
  text,
  children,
}: {
  text: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Notice text={text}>
      <Button kind="outlined" label="Open settings" onPress={openSettings} />
      {children}
    </Notice>
  );
}
