import type { ReactNode } from 'react';
import { defineTexts } from '../i18n/i18n.ts';
import { useDraft } from '../state/drafts.ts';
import { Notice } from './notice.tsx';

const useDraftTexts = defineTexts('draftNotice', {
  en: { unsaved: 'You have unsaved changes.', discard: 'Discard' },
  es: { unsaved: 'Tienes cambios sin guardar.', discard: 'Descartar' },
});

/** Shown while a draft differs from the saved record. `onDiscard` resets a form that holds a copy of the draft. */
export function DraftNotice({ draftKey, onDiscard }: { draftKey: string; onDiscard?: () => void }): ReactNode {
  const translate = useDraftTexts();
  const [draft, setDraft] = useDraft<unknown>(draftKey, undefined);
  function discardDraft(): void {
    onDiscard?.();
    setDraft(undefined);
  }
  if (draft === undefined) return null;
  return <Notice message={translate('unsaved')} action={{ label: translate('discard'), onPress: discardDraft }} />;
}
