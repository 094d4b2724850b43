import { useCallback, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { WishForm } from '@/domain/draft/drafts';
import type { DraftView } from '@/domain/draft/draftView';
import { useDraftStore } from '@/stores/edit';
import { createEditor, type Editor, type Focusable } from './createEditor';

export type { Editor };

export function useEditor(id: string): Editor {
  const [editor] = useState(() => createEditor(id));
  useLayoutEffect(() => editor.open(), [editor]);
  return editor;
}

/** Selects from the draft's view, so that a keystroke re-renders only what it changes. */
export function useDraftView<Value>(editor: Editor, select: (view: DraftView) => Value): Value {
  return useStore(editor.store, ({ view }) => select(view));
}

export function useFieldValue<Name extends keyof WishForm>(
  editor: Editor,
  name: Name
): WishForm[Name] {
  return useDraftView(editor, ({ form }) => form[name]);
}

interface Input<Value> {
  value: Value;
  error: string | undefined;
  /** The input's ref, by which Next and a refused Save move the focus to it. */
  register: (input: Focusable | null) => void;
}

export function useInput<Name extends keyof WishForm>(
  editor: Editor,
  name: Name
): Input<WishForm[Name]> {
  return {
    value: useFieldValue(editor, name),
    error: useStore(editor.store, ({ errors }) => errors[name]),
    register: useCallback((input) => editor.register(name, input), [editor, name]),
  };
}

export function usePhotoComing(id: string): boolean {
  return useDraftStore(({ photos }) => photos[id] !== undefined);
}
