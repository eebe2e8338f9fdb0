import type { OrderType } from '@errand/core';
import { useEffect, useState } from 'react';
import type { ZodType } from 'zod';

import { useSchemaForm } from '@/components/ui/form';
import { editDraft, readDraft, useDrafts, type Draft } from '@/stores/draft';

export type DraftForm = ReturnType<typeof useSchemaForm<Draft, unknown>>['form'];

function changedKeys(before: Draft, after: Draft): (keyof Draft)[] {
  return (Object.keys(after) as (keyof Draft)[]).filter((key) => before[key] !== after[key]);
}

/** Saves each change as it is typed, and takes in what another step or browser tab changes. */
function mirror(form: DraftForm, type: OrderType): () => void {
  // Not `form.state`: Babel's object spread turns that getter into a snapshot.
  let seen = form.store.state.values;
  const typing = form.store.subscribe(() => {
    const { values } = form.store.state;
    const edited = changedKeys(seen, values).filter((key) => values[key] !== readDraft(type)[key]);
    seen = values;
    if (edited.length > 0) editDraft(type, Object.fromEntries(edited.map((key) => [key, values[key]])));
  });
  function follow(): void {
    const saved = readDraft(type);
    for (const key of changedKeys(form.store.state.values, saved)) form.setFieldValue(key, saved[key]);
  }
  // A step that was drawn ahead of time may be older than the draft.
  follow();
  const stopFollowing = useDrafts.subscribe(follow);
  return () => {
    typing.unsubscribe();
    stopFollowing();
  };
}

/** A step's form over the saved draft. It is submitted only to show its faults. */
export function useDraftForm(type: OrderType, schema: ZodType): DraftForm {
  const [defaultValues] = useState(() => readDraft(type));
  const { form } = useSchemaForm({ schema, defaultValues, onSubmit: () => undefined });
  useEffect(() => mirror(form, type), [form, type]);
  return form;
}
