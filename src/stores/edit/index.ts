// An edit, from its first keystroke to Save or Discard. Its draft is the only truth: the editor's
// form shows it, storage copies it, and every change to it goes through these functions.
export { applyDetails, takePagePrice } from './details';
export { readDrafts, storeDrafts } from './draftStorage';
export { allDrafts, findDraft, useDraftStore } from './draftStore';
export { editFields, fieldsOf, moveNewDrafts, presetListId } from './fields';
export { beginWish, discardEdit, openEdit, saveEdit } from './lifetime';
export {
  addPhoto,
  claimPendingPhoto,
  finishDraftDownload,
  removePicture,
  takeWebsitePicture,
} from './pictures';
export { dropDraftsOfDeleted, dropSpentDrafts } from './spentDrafts';
