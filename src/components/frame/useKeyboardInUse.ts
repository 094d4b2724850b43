/** Only a browser has a Tab key to keep out of a covered screen. */
export const useKeyboardInUse: (watching: boolean) => boolean = () => false;
