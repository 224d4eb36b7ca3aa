import * as v from 'valibot';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { createRecordStore, selectSaveStatus, type SaveStatus } from '@/lib/storage/recordStore';

/** In UTF-16 code units, like TextInput's `maxLength`. */
export const MAX_NOTE_LENGTH = 2000;

const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

const noteSchema = v.object({ lessonId: v.string(), text: v.string(), updatedAt: v.number() });

type Note = v.InferOutput<typeof noteSchema>;

export const noteStore = createRecordStore<Note>({
  namespace: 'personal:note',
  schema: noteSchema,
  isEmpty: note => note.text.trim() === '',
});

export function useNote(lessonId: string): { text: string; saveStatus: SaveStatus } {
  return useStore(
    noteStore,
    useShallow(state => ({
      text: state.records.get(lessonId)?.text ?? '',
      saveStatus: selectSaveStatus(state, lessonId),
    }))
  );
}

/** Saves without a debounce, so there is never anything to flush. Blank `text` deletes the note. */
export function setNoteText(lessonId: string, text: string): void {
  const truncatedText = text.slice(0, MAX_NOTE_LENGTH).replace(TRAILING_HIGH_SURROGATE, '');
  noteStore.setRecord(lessonId, { lessonId, text: truncatedText, updatedAt: Date.now() });
}

/** Repeats the write of a `failed` note, or the read of an `unreadable` one. */
export function retryNoteSave(lessonId: string): void {
  noteStore.retryRecord(lessonId);
}
