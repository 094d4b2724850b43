// An edit, from its first keystroke to Save or Discard. Its draft is the only truth: the editor's
// form shows it, storage copies it, and every change to it goes through these functions.
export {
  applyDetails,
  dropOtherPage,
  forgetStockSeen,
  markInStock,
  takePagePrice,
} from './details';
export { changeDraft, readDrafts, storeDrafts } from './draftStorage';
export { allDrafts, findDraft, useDraftStore } from '../library/draftStore';
export { editFields, getFormFields, moveNewDrafts, presetListId, getSavedFields } from './fields';
export {
  addPhoto,
  claimPendingPhoto,
  finishDraftDownload,
  removePicture,
  storePhoto,
  takeOtherPicture,
  takeWebsitePicture,
} from './pictures';
export { dropDraftsOfDeleted, dropSpentDrafts, pinDraftCurrencies } from './spentDrafts';
