import { useState, type ReactElement } from 'react';
import { ErrorText } from '@/components/ui/Field';
import { LoadingLine } from '@/components/ui/LoadingLine';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { showsThisProduct } from '@/domain/draft/draftEdits';
import { currentOffer } from '@/domain/draft/draftView';
import { matchChoice } from '@/domain/draft/pageFields';
import { readLink } from '@/domain/links/links';
import type { FetchedMetadata } from '@/domain/types';
import { useLinkLoader } from '@/hooks/async/useLinkLoader';
import { useCameraAllowed } from '@/hooks/device/useCameraAllowed';
import type { PhotoSource } from '@/services/images/picker';
import { METADATA_MESSAGES } from '@/services/metadata/errors';
import type { PageOptions } from '@/services/metadata/source';
import {
  addPhoto,
  getDraftView,
  removePicture,
  takeOtherPicture,
  takeWebsitePicture,
} from '@/stores/edit';
import { OtherPictures } from './OtherPictures';
import { useDraftView, type Editor } from './useEditor';

const PERMISSION_MESSAGES: Record<PhotoSource, string> = {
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

export function PictureSheet({ editor, removable, onClose }: Props): ReactElement {
  const { id } = editor;
  const form = useDraftView(editor, (view) => view.form);
  const knownUrl = useDraftView(editor, (view) => currentOffer(view)?.imageUrl);
  const [refused, setRefused] = useState<PhotoSource>();
  const [problem, setProblem] = useState<string>();
  const [others, setOthers] = useState<readonly string[]>();
  useCameraAllowed(() => setRefused(undefined));
  const loader = useLinkLoader();
  const link = readLink(form.url);

  const pick = async (source: PhotoSource): Promise<void> => {
    if ((await addPhoto(id, source)) === 'refused') setRefused(source);
    else onClose();
  };

  const take = (imageUrl: string): void => {
    takeWebsitePicture(id, imageUrl);
    onClose();
  };

  /** Returns null if the load was cancelled, or after showing why it gave nothing. */
  const loadDetails = async (options?: PageOptions): Promise<FetchedMetadata | null> => {
    setProblem(link.ok ? undefined : "Add the shop's link to this wish first.");
    const outcome = link.ok ? await loader.load(link.url, options) : null;
    if (outcome?.failure) setProblem(METADATA_MESSAGES[outcome.failure]);
    if (!outcome?.details) return null;
    if (showsThisProduct(getDraftView(id), outcome.details)) return outcome.details;
    setProblem('The link seems to lead to another product. Tap Load details to see which.');
    return null;
  };

  const takeFromWebsite = async (): Promise<void> => {
    if (knownUrl) return take(knownUrl);
    const details = await loadDetails();
    if (!details) return;
    const { imageUrl } = matchChoice(details, form).offer;
    if (imageUrl) take(imageUrl);
    else setProblem('That page offers no picture.');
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
      {refused && <PermissionNotice text={PERMISSION_MESSAGES[refused]} />}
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
