import { useState, type ReactElement } from 'react';
import { LoadingLine } from '@/components/ui/LoadingLine';
import { ErrorText } from '@/components/ui/Field';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { readLink } from '@/domain/links/links';
import type { FetchedMetadata } from '@/domain/types';
import { useCameraAllowed } from '@/hooks/device/useCameraAllowed';
import { useLinkLoader } from '@/hooks/async/useLinkLoader';
import type { Editor } from './useWishForm';
import type { PhotoSource } from '@/services/images/picker';
import { METADATA_MESSAGES } from '@/services/metadata/errors';
import type { PageOptions } from '@/services/metadata/source';
import {
  addPhoto,
  findDraft,
  removePicture,
  takeOtherPicture,
  takeWebsitePicture,
} from '@/stores/edit';
import { OtherPictures } from './OtherPictures';

const REFUSALS: Record<PhotoSource, string> = {
  camera:
    "This app isn't allowed to use the camera. Allow it in settings, or choose a photo instead.",
  library:
    "This app isn't allowed to open your photos. Allow it in settings, or take a photo instead.",
};

interface Props {
  editor: Editor;
  removable: boolean;
  onClose: () => void;
}

export function PictureSheet({ editor: { id, form }, removable, onClose }: Props): ReactElement {
  const [refused, setRefused] = useState<PhotoSource>();
  const [problem, setProblem] = useState<string>();
  const [others, setOthers] = useState<readonly string[]>();
  useCameraAllowed(() => setRefused(undefined));
  const loader = useLinkLoader();
  const link = readLink(form.getValues('url'));

  const pick = async (source: PhotoSource): Promise<void> => {
    if ((await addPhoto(id, source)) === 'refused') setRefused(source);
    else onClose();
  };

  const take = (imageUrl: string): void => {
    takeWebsitePicture(id, imageUrl);
    onClose();
  };

  /** Null once it has said why there are none, or was cancelled. */
  const loadDetails = async (options?: PageOptions): Promise<FetchedMetadata | null> => {
    setProblem(link.ok ? undefined : "Add the shop's link to this wish first.");
    const outcome = link.ok ? await loader.load(link.url, options) : null;
    if (outcome?.failure) setProblem(METADATA_MESSAGES[outcome.failure]);
    return outcome?.details ?? null;
  };

  const takeFromWebsite = async (): Promise<void> => {
    const known = findDraft(id)?.websiteImageUrl;
    if (known) return take(known);
    const details = await loadDetails();
    if (details?.imageUrl) take(details.imageUrl);
    else if (details) setProblem('That page offers no picture.');
  };

  const showOthers = async (): Promise<void> => {
    const details = await loadDetails({ otherImages: true });
    if (details?.otherImages.length) setOthers(details.otherImages);
    else if (details) setProblem('That page has no other pictures of it.');
  };

  const remove = (): void => {
    removePicture(id);
    onClose();
  };

  if (others) {
    const choose = (imagePath: string): void => {
      takeOtherPicture(id, imagePath);
      onClose();
    };
    return (
      <Sheet title="Choose a picture" onClose={onClose}>
        <OtherPictures urls={others} onChoose={choose} />
      </Sheet>
    );
  }
  return (
    <Sheet title="Picture" onClose={onClose}>
      {refused && <PermissionNotice text={REFUSALS[refused]} />}
      <RowGroup>
        <Row icon="camera-outline" label="Take photo" onPress={() => pick('camera')} />
        <Row icon="images-outline" label="Choose photo" onPress={() => pick('library')} />
        <Row icon="globe-outline" label="Use website image" onPress={takeFromWebsite} />
        {link.ok && (
          <Row icon="grid-outline" label="Other pictures on the page" onPress={showOthers} />
        )}
        {removable && <Row danger icon="trash-outline" label="Remove" onPress={remove} />}
      </RowGroup>
      <ErrorText>{problem}</ErrorText>
      {loader.shop !== null && <LoadingLine shop={loader.shop} onCancel={loader.cancel} />}
    </Sheet>
  );
}
