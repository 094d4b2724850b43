import { NoPictureError, PictureTooLargeError } from '@/services/images/size';
import { showMessage } from './messageStore';

export function showPhotoError(error: unknown): void {
  showMessage(error instanceof PictureTooLargeError ? error.message : "Couldn't use that photo.");
}

/** Shows nothing for a tracking pixel, since the page then has no picture to lose. */
export function showDownloadError(error: unknown): void {
  if (error instanceof NoPictureError) return;
  const tooLarge = error instanceof PictureTooLargeError;
  showMessage(tooLarge ? error.message : "Couldn't load the website's picture.");
}
