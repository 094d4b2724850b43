import uuid from 'react-native-uuid';
import { tables } from './tables';

/** A new UUID. It avoids the storage keys that could not be read, because those cannot be written. */
export function newId(): string {
  const { unreadableKeys, layout } = tables.wishes;
  for (;;) {
    const id = uuid.v4();
    if (!unreadableKeys.has(layout.getKey(id))) return id;
  }
}

export function isId(text: string): boolean {
  return uuid.validate(text);
}
