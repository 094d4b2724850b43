import { useState, type ReactElement } from 'react';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Row, RowGroup } from '@/components/ui/Rows';
import { useCameraAllowed } from '@/hooks/device/useCameraAllowed';
import { askPhotoPermissions } from '@/services/images/picker';
import { showMessage } from '@/stores/screen/messageStore';

export function PermissionsGroup(): ReactElement {
  const [refused, setRefused] = useState(false);
  useCameraAllowed(() => setRefused(false));

  const ask = async (): Promise<void> => {
    const answer = await askPhotoPermissions().catch(() => null);
    const allowed = answer !== null && answer.camera && answer.library;
    setRefused(!allowed);
    if (allowed) showMessage('The camera and your photos can be used.');
  };

  return (
    <>
      <RowGroup caption="Permissions">
        <Row
          icon="camera-outline"
          label="Ask again for camera and photo permission"
          onPress={ask}
        />
      </RowGroup>
      {refused && (
        <PermissionNotice text="The camera isn't allowed. Allow it in settings. Choose photo works without it." />
      )}
    </>
  );
}
