import { state } from './state';

/** Native modules start afresh too. To start the app again, reset Jest's modules and load it. */
export async function reloadAppAsync(): Promise<void> {
  Object.assign(state, { reloads: state.reloads + 1, pickerOpen: false, pendingPhoto: null });
}
