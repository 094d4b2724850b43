// An edit, from its first keystroke to Save or Discard. The editor shows a view of the draft,
// storage copies it, and every change to it goes through these functions.
export { allDrafts, findDraft, useDraftStore } from '../library/draftStore';
export {
  acceptPage,
  applyDetails,
  chooseOption,
  forgetStockSeen,
  markInStock,
  replaceFromPage,
  takePagePrice,
} from './details';
export { changeDraft, readDrafts, storeDrafts } from './draftStorage';
export { editFields, moveNewDrafts } from './fields';
export {
  addPhoto,
  claimPendingPhoto,
  countDraftTry,
  draftsAwaitingPictures,
  finishDraftDownload,
  removePicture,
  storePhoto,
  takeOtherPicture,
  takeWebsitePicture,
} from './pictures';
export { dropDraftsOfDeleted, dropStaleDrafts, pinDraftCurrencies } from './staleDrafts';
export { getDraftView, presetListId, toView } from './views';
