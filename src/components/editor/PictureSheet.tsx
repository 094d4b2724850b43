import { useState, type ReactElement } from 'react';
import { LoadingLine } from '@/components/ui/LoadingLine';
import { ErrorText } from '@/components/ui/Field';
import { Refusal } from '@/components/ui/Refusal';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { readLink } from '@/domain/links';
import { useCameraAllowed } from '@/hooks/useCameraAllowed';
import { useLinkLoader } from '@/hooks/useLinkLoader';
import type { Editor } from '@/hooks/useWishForm';
import type { PhotoSource } from '@/services/images/picker';
import { METADATA_MESSAGES } from '@/services/metadata/errors';
import { addPhoto, findDraft, removePicture, takeWebsitePicture } from '@/stores/edit';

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
  useCameraAllowed(() => setRefused(undefined));
  const loader = useLinkLoader();

  const pick = async (source: PhotoSource): Promise<void> => {
    if ((await addPhoto(id, source)) === 'refused') setRefused(source);
    else onClose();
  };

  const take = (imageUrl: string): void => {
    takeWebsitePicture(id, imageUrl);
    onClose();
  };

  const takeFromWebsite = async (): Promise<void> => {
    setProblem(undefined);
    const known = findDraft(id)?.websiteImageUrl;
    if (known) return take(known);
    const link = readLink(form.getValues('url'));
    if (!link.ok) return setProblem("Add the shop's link to this wish first.");
    const outcome = await loader.load(link.url);
    if (outcome?.details?.imageUrl) take(outcome.details.imageUrl);
    else if (outcome?.failure) setProblem(METADATA_MESSAGES[outcome.failure]);
    else if (outcome) setProblem('That page offers no picture.');
  };

  const remove = (): void => {
    removePicture(id);
    onClose();
  };

  return (
    <Sheet title="Picture" onClose={onClose}>
      {refused && <Refusal text={REFUSALS[refused]} />}
      <RowGroup>
        <Row icon="camera-outline" label="Take photo" onPress={() => pick('camera')} />
        <Row icon="images-outline" label="Choose photo" onPress={() => pick('library')} />
        <Row icon="globe-outline" label="Use website image" onPress={takeFromWebsite} />
        {removable && <Row danger icon="trash-outline" label="Remove" onPress={remove} />}
      </RowGroup>
      <ErrorText>{problem}</ErrorText>
      {loader.shop !== null && <LoadingLine shop={loader.shop} onCancel={loader.cancel} />}
    </Sheet>
  );
}
