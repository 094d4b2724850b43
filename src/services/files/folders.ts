import { Directory, Paths } from 'expo-file-system';

/** Working copies of the files that the app hands out, and of those that it takes in. */
export const outbox = new Directory(Paths.cache, 'Outgoing');
export const inbox = new Directory(Paths.cache, 'DocumentPicker');
