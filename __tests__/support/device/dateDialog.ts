import { state } from './state';

/** The native module behind one of Android's two dialogs. */
export function dateDialog(mode: 'date' | 'time') {
  const open = ({ value }: { value: number }) =>
    new Promise((resolve) => {
      const answer = (date: Date | null): void => {
        state.dateDialog = null;
        const action = date ? `${mode}SetAction` : 'dismissedAction';
        resolve({ action, timestamp: date?.getTime() });
      };
      state.dateDialog = { mode, value: new Date(value), answer };
    });
  return { __esModule: true, default: { open } };
}
