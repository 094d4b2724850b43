import { state, type Write } from './state';

export function failIfStopped(): void {
  if (state.stopped) throw new Error('The app has been stopped');
}

/** Every change to storage or files passes here first, and is logged unless a fault stops it. */
export function beginWrite(kind: Write['kind'], target: string): void {
  if (state.writesBeforeStop-- <= 0) state.stopped = true;
  failIfStopped();
  if (kind === 'setKey' || kind === 'writeFile') {
    if (state.writesBeforeFull-- <= 0) state.diskFull = true;
    if (state.diskFull) throw new Error('No space left on device');
  }
  state.writes.push({ kind, target });
}
