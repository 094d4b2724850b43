import { NoPictureError, PictureTooLargeError } from '@/services/images/size';
import { showMessage } from './messageStore';

export function showPhotoError(error: unknown): void {
  showMessage(error instanceof PictureTooLargeError ? error.message : "Couldn't use that photo.");
}

/** A single pixel is no picture, and so no failure. */
export function showDownloadError(error: unknown): void {
  if (error instanceof NoPictureError) return;
  const tooLarge = error instanceof PictureTooLargeError;
  showMessage(tooLarge ? error.message : "Couldn't load the website's picture.");
}
