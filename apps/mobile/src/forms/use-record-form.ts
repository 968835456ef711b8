import { asInput, check, isProblem } from '@food-delivery/contract';
import { useState } from 'react';
import type { DefaultValues, UseFormReturn } from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';
import { changedFields } from './merge-newer';
import { useContractForm } from './use-contract-form';
import { type Creation, type TryKeeper, useCreateOnce } from './use-create-once';
import { useNewerValues } from './use-newer-values';

interface Identified {
  id: string;
}

type Changes<Values> = Partial<Values> & { seen?: Partial<Values> };

interface RecordOptions<Values, Saved> {
  /** The thing as the server last gave it, which the form follows. Absent for a new one. */
  stored?: (DefaultValues<Values> & Identified) | null;
  /** What a new one starts as. */
  blank?: DefaultValues<Values>;
  create?: Creation<Values, Saved>['create'];
  /** For a form that outlives a reload. */
  tries?: TryKeeper<Values>;
  update: (id: string, changes: Changes<Values>) => Promise<Saved>;
}

/**
 * The form of a thing that the server keeps, such as a dish. A new one is made once, however often
 * its reply is lost. An edit sends only what was changed, with what that was before, so it never
 * overwrites someone else's change until the person has been shown it.
 */
export function useRecordForm<Schema extends AnyObjectSchema, Saved>(
  schema: Schema,
  { stored, blank, create, tries, update }: RecordOptions<InferType<Schema>, Saved>,
) {
  type Values = InferType<Schema>;
  const [opened] = useState(() => (stored ? asInput(schema, stored) : blank));
  const form = useContractForm(schema, opened as DefaultValues<Values>);
  const createOnce = useCreateOnce(tries);
  const newer = useNewerValues(form as UseFormReturn, schema, stored ?? undefined);

  /** A stored value that no input could hold, such as a missing price, cannot be sent back. */
  function seenOf(changes: Partial<Values>) {
    const seen = newer.readSeen();
    const wrong = check(schema, seen).errors?.map(({ field }) => field.split('.')[0]) ?? [];
    const names = Object.keys(changes).filter((name) => !wrong.includes(name));
    return Object.fromEntries(names.map((name) => [name, seen[name]])) as Partial<Values>;
  }

  function send(values: Values, extra: object): Promise<Saved> {
    if (stored) {
      const changes = changedFields(values, newer.readSeen());
      const { id }: Identified = stored;
      return update(id, { ...changes, seen: seenOf(changes), ...extra });
    }
    if (!create) throw new Error('This form only edits');
    return createOnce(values, {
      create,
      correct: (id, body, earlier) => update(id, changedFields(body, ...earlier)),
    });
  }

  /** Makes a button's handler. `extra` goes with the typing, and `isReady` may hold the save back. */
  const saveThen = (
    done: (saved: Saved) => unknown,
    { extra = {}, isReady }: { extra?: object; isReady?: (values: Values) => boolean } = {},
  ) =>
    form.submitWith(async (values) => {
      if (newer.showClashes() || isReady?.(values) === false) return;
      try {
        await done(await send(values, extra));
      } catch (error) {
        if (!isProblem(error, 'changed-meanwhile')) throw error;
        newer.showRefusal(error.document.current ?? {});
      }
    });

  return { ...form, saveThen, changeNotice: newer.notice };
}
