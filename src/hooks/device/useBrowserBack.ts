/** On a phone the navigator's own guard covers the back key and the swipe. */
export function useBrowserBack(_enabled: boolean, _onBack: () => void): void {}
