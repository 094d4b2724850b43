import type { Wish } from '../types';
import type { Draft, PictureChoice } from './drafts';

export type WishPicture = Pick<
  Wish,
  'imagePath' | 'imageFromWebsite' | 'pendingImageUrl' | 'pendingImageTries'
>;

export interface DraftPicture extends WishPicture {
  /** This edit took it from the page, or is downloading it from there. */
  fromWebsite: boolean;
}

export function hasPicture(picture: WishPicture | undefined): boolean {
  return picture !== undefined && (picture.imagePath !== null || picture.pendingImageUrl !== null);
}

/** Also true while a wish waits for its first picture. */
export function isWebsitePicture(picture: WishPicture): boolean {
  return picture.imagePath === null ? hasPicture(picture) : picture.imageFromWebsite === true;
}

/** The picture that Save would give the wish. An old one stays until a new one has arrived. */
export function draftPicture(
  draft: Draft,
  wish: Wish | undefined,
  pageUrl: string | null
): DraftPicture {
  const { picture, download } = draft;
  const kept = picture?.imagePath === undefined ? wish : undefined;
  const current: DraftPicture = {
    imagePath: picture?.imagePath ?? kept?.imagePath ?? null,
    imageFromWebsite: (kept ? kept.imageFromWebsite : picture?.fromWebsite) || null,
    pendingImageUrl: kept?.pendingImageUrl ?? null,
    pendingImageTries: kept?.pendingImageTries ?? null,
    fromWebsite: picture?.fromWebsite === true,
  };
  const url = picture ? (picture.url ?? null) : pageUrl;
  if (url === null || url === current.pendingImageUrl) return current;

  const { tries = null, imagePath } = download?.url === url ? download : {};
  if (imagePath === null) return current;
  return imagePath === undefined
    ? { ...current, pendingImageUrl: url, pendingImageTries: tries, fromWebsite: true }
    : {
        imagePath,
        imageFromWebsite: true,
        pendingImageUrl: null,
        pendingImageTries: null,
        fromWebsite: true,
      };
}

/** Forgets a download that failed, for when the user asks for the picture again. */
export function withoutFailedDownload(draft: Draft): Draft {
  return draft.download?.imagePath === null ? { ...draft, download: null } : draft;
}

export function withPicture(draft: Draft, picture: PictureChoice): Draft {
  const download = draft.download?.url === picture.url ? draft.download : null;
  return withoutFailedDownload({ ...draft, picture, download });
}

/** The files that a draft holds, which must not be deleted. */
export function draftFiles({ picture, download }: Draft): string[] {
  return [picture, download].flatMap((holder) => holder?.imagePath ?? []);
}
