import { Directory, Paths } from 'expo-file-system';

/** Temporary copies of exported files and of picked files. */
export const outbox = new Directory(Paths.cache, 'Outgoing');
export const inbox = new Directory(Paths.cache, 'DocumentPicker');
