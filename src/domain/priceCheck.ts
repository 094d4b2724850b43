/** Why a page gave nothing. `skipped` was never asked for, as its shop had refused twice. */
export type PageFailure = 'offline' | 'refused' | 'gone' | 'failed' | 'empty' | 'skipped';
