import { checkDraft, type DraftCheck } from '@droplight/core/authoring/checkDraft';
import { compareDrafts } from '@droplight/core/authoring/compareDrafts';
import type { Draft, ItemKind } from '@droplight/core/authoring/drafts';
import { getKeyPrefix } from '@droplight/core/authoring/fields';
import type { ItemDetail } from '@droplight/core/contract/admin/items';
import type { EditorSession } from '@droplight/core/contract/admin/session';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useOutletContext } from 'react-router';
import { requestApi } from '../../api/requestApi';
import {
  checkAnswerChange,
  createEmptyValues,
  toDraftInput,
  toFormValues,
  type ItemValues,
} from './formValues';
import { readUnsavedWork, writeUnsavedWork, type EditBase } from './unsavedWork';

const KEY_SUFFIX_LENGTH = 8;

export interface ItemEditor extends DraftCheck {
  form: UseFormReturn<ItemValues>;
  values: ItemValues;
  base: EditBase;
  isDirty: boolean;
  /** True while the form shows unsaved work from an earlier visit. */
  isRecovered: boolean;
  save: UseMutationResult<ItemDetail, Error, { draft: Draft; baseVersion: number }>;
  /** Returns the form to the latest stored version. */
  discardChanges: () => void;
}

function getLatestBase(kind: ItemKind, item: ItemDetail | undefined): EditBase {
  return item
    ? { version: item.version, values: toFormValues(item.draft) }
    : { version: 0, values: createEmptyValues(kind) };
}

/** Holds the state of the form for `item`, or for a new item if it is undefined. */
export function useItemEditor(kind: ItemKind, item: ItemDetail | undefined): ItemEditor {
  const { email } = useOutletContext<EditorSession>();
  const storageKey = [email, kind, item?.key].join(' ');
  const [recovered] = useState(() => readUnsavedWork(storageKey));
  const [base, setBase] = useState(() => recovered?.base ?? getLatestBase(kind, item));
  // Fixed per form, so that retrying a save whose reply was lost creates no second item.
  const [keySuffix] = useState(() => crypto.randomUUID().slice(0, KEY_SUFFIX_LENGTH));

  const form = useForm<ItemValues>({ defaultValues: recovered?.values ?? base.values });
  const values = useWatch({ control: form.control }) as ItemValues;
  const draftInput = toDraftInput(values);
  const isDirty = compareDrafts(toDraftInput(base.values), draftInput).length > 0;

  useEffect(() => {
    writeUnsavedWork(storageKey, isDirty ? { base, values } : null);
  }, [storageKey, isDirty, base, values]);

  const save: ItemEditor['save'] = useMutation({
    async mutationFn(request) {
      const key = item?.key ?? getKeyPrefix(request.draft.focusArea) + keySuffix;
      const submittedValues = structuredClone(values);
      const saved = await requestApi<ItemDetail>('PUT', `/items/${kind}/${key}`, request);
      setBase({ version: saved.version, values: submittedValues });
      return saved;
    },
  });

  function discardChanges(): void {
    const latestBase = getLatestBase(kind, item);
    setBase(latestBase);
    form.reset(latestBase.values);
    save.reset();
    // The effect does not run if the editor is leaving the page.
    writeUnsavedWork(storageKey, null);
  }

  const isRecovered = isDirty && base === recovered?.base;
  const { draft, problems } = checkDraft(draftInput);
  return {
    draft,
    problems: [...problems, ...checkAnswerChange(base.values, values)],
    form,
    values,
    base,
    isDirty,
    isRecovered,
    save,
    discardChanges,
  };
}
