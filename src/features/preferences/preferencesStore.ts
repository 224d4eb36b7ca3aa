import * as v from 'valibot';
import { useStore } from 'zustand';

import { createRecordStore } from '@/lib/storage/recordStore';
import { reportWriteFailure } from '@/lib/storage/writeFailures';

export const MIN_CODE_FONT_SIZE = 12;
export const MAX_CODE_FONT_SIZE = 20;

const preferencesSchema = v.object({
  theme: v.picklist(['system', 'light', 'dark']),
  codeFontSize: v.pipe(
    v.number(),
    v.transform(Math.round),
    v.toMinValue<number, number>(MIN_CODE_FONT_SIZE),
    v.toMaxValue<number, number>(MAX_CODE_FONT_SIZE)
  ),
  preferredView: v.picklist(['algorithm', 'python']),
});

/** A record holds the one preference that its ID names, such as `{ theme: 'dark' }`. */
const preferenceRecordSchema = v.partial(preferencesSchema);

type Preferences = v.InferOutput<typeof preferencesSchema>;
export type ThemePreference = Preferences['theme'];
export type LessonView = Preferences['preferredView'];

const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  codeFontSize: 14,
  preferredView: 'algorithm',
};

export const preferencesStore = createRecordStore<Partial<Preferences>>({
  namespace: 'settings',
  schema: preferenceRecordSchema,
  onWriteFailure: reportWriteFailure,
});

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  const record = useStore(preferencesStore, state => state.records.get(name));
  return { ...DEFAULT_PREFERENCES, ...record }[name];
}

/** `codeFontSize` is rounded and clamped to its range. */
export function setPreference<Name extends keyof Preferences>(
  name: Name,
  value: Preferences[Name]
): void {
  preferencesStore.setRecord(name, v.parse(preferenceRecordSchema, { [name]: value }));
}
