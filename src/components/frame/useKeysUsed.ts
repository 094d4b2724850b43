/** Only a browser has a Tab key to keep out of a covered screen. */
export const useKeysUsed: (watching: boolean) => boolean = () => false;
