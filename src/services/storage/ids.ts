import uuid from 'react-native-uuid';
import { tables } from './tables';

/** A UUID. Never one that would put a wish under a key that cannot be read, and so not written. */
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
