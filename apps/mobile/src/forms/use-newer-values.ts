import { asInput, hasParts, isSameValue } from '@food-delivery/contract';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type FieldValues, get, set, type UseFormReturn } from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';
import { i18n } from '../i18n';
import { changedFields, mergeNewer } from './merge-newer';

/** The type of a field's error when someone else has changed that field too. */
export const CLASH = 'clash';

export interface ChangeNotice {
  /** Drops the typing in the fields that clash. Absent when none does. */
  takeNewer?: () => void;
}

const fieldOf = (path: string) => path.split('.')[0] ?? path;

/** Keeps a form's untouched fields equal to what is stored, and holds back a save over a newer value. */
export function useNewerValues(
  form: UseFormReturn,
  schema: AnyObjectSchema,
  stored: FieldValues | undefined,
) {
  const lastStored = useRef(stored);
  const seen = useRef(form.formState.defaultValues ?? {});
  const unshown = useRef<string[]>([]);
  const [notice, setNotice] = useState<ChangeNotice>();

  function follow(newer: FieldValues) {
    for (const [name, value] of Object.entries(newer)) {
      const typed: unknown = form.getValues(name);
      const merged = mergeNewer({ seen: seen.current[name], typed, newer: value }, name);
      unshown.current.push(...merged.clashes);
      if (merged.value !== typed) form.setValue(name, merged.value);
    }
    seen.current = { ...seen.current, ...newer };
    form.resetDefaultValues(seen.current);
  }

  // Only what has just changed: a refusal may have brought values that are newer than the cache's.
  const followStored = useEffectEvent(() => {
    const before = lastStored.current;
    lastStored.current = stored;
    if (!stored || !before) return;
    const newer = changedFields(asInput(schema, stored), asInput(schema, before));
    if (Object.keys(newer).length > 0) follow(newer);
  });
  useEffect(() => followStored(), [stored]);

  function takeNewer(paths: string[]) {
    for (const path of paths) {
      const name = fieldOf(path);
      const values = { [name]: clone(form.getValues(name)) };
      set(values, path, get(seen.current, path));
      form.setValue(name, values[name], { shouldDirty: true });
      form.clearErrors(name);
    }
    setNotice(undefined);
  }

  /** Marks each field that clashes, once, and says whether there was any. */
  function showClashes(): boolean {
    const paths = unshown.current
      .splice(0)
      .filter((path) => !isSameValue(form.getValues(path), get(seen.current, path)));
    // A list has no control of its own, so the field that holds it speaks for it.
    const marked = paths.map((path) => (hasParts(form.getValues(path)) ? fieldOf(path) : path));
    for (const path of marked)
      form.setError(path, { type: CLASH, message: i18n.t('errors.changed.field') });
    if (marked[0]) form.setFocus(marked[0]);
    setNotice(paths.length > 0 ? { takeNewer: () => takeNewer(paths) } : undefined);
    return paths.length > 0;
  }

  /** Takes in the values with which the server refused a save. */
  function showRefusal(current: FieldValues) {
    follow(current);
    if (!showClashes()) setNotice({});
  }

  return { notice, readSeen: (): FieldValues => seen.current, showClashes, showRefusal };
}

const clone = (value: unknown): unknown =>
  hasParts(value) ? JSON.parse(JSON.stringify(value)) : value;
