import { useSetAtom } from 'jotai';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useConnection } from '../api/connection.ts';
import { getRefusalError } from '../api/queued-mutations.ts';
import { listSendableWrites, type QueuedWrite } from '../api/queued-write.ts';
import { useCommonTexts } from '../i18n/common-texts.ts';
import { defineTexts } from '../i18n/i18n.ts';
import { openScreenAtom } from '../state/requested-screen.ts';
import { Button } from './button.tsx';
import { Icon } from './icon.tsx';
import { Card, Row, Touchable } from './layout.tsx';
import { ErrorNotice } from './notice.tsx';
import { Sheet } from './sheet.tsx';
import { Text } from './text.tsx';
import { SCREEN_MARGIN, TONES, useTouchTargetSize } from './theme.ts';
import { useShowErrorToast } from './toast.tsx';
import { WriteStatusBadge } from './write-status-badge.tsx';

const useUnsentTexts = defineTexts('unsentChanges', {
  en: {
    title: 'Unsent changes',
    waiting_one: '{{count}} change waiting to send',
    waiting_other: '{{count}} changes waiting to send',
    refused_one: '{{count}} change was not accepted',
    refused_other: '{{count}} changes were not accepted',
    explanation: "They're saved on this device and are sent in order once there's a connection.",
    blocked: 'Waits for an earlier change that was not accepted.',
    correct: 'Correct',
    discard: 'Discard',
    discardWarning: "This change, and any that can't work without it, will be lost.",
    confirmDiscard: 'Yes, discard',
  },
  es: {
    title: 'Cambios sin enviar',
    waiting_one: '{{count}} cambio por enviar',
    waiting_other: '{{count}} cambios por enviar',
    refused_one: 'No se aceptó {{count}} cambio',
    refused_other: 'No se aceptaron {{count}} cambios',
    explanation: 'Están guardados en este dispositivo y se envían en orden cuando hay conexión.',
    blocked: 'Espera un cambio anterior que no se aceptó.',
    correct: 'Corregir',
    discard: 'Descartar',
    discardWarning: 'Se perderá este cambio y los que no funcionen sin él.',
    confirmDiscard: 'Sí, descartar',
  },
});

const ACTION_PROPS = { size: 'small', variant: 'secondary' } as const;

export function UnsentChange({
  write,
  isBlocked,
  onCorrect,
}: {
  write: QueuedWrite;
  isBlocked?: boolean;
  onCorrect?: (path: string) => void;
}): ReactNode {
  const translate = useUnsentTexts();
  const translateCommon = useCommonTexts();
  const showErrorToast = useShowErrorToast();
  const { writeQueue } = useConnection();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { id, label, status, refusal, correctionPath } = write;
  return (
    <Card gap={8} role="group" aria-label={label}>
      <Row gap={8}>
        <Text variant="label" flex={1}>
          {label}
        </Text>
        <WriteStatusBadge status={status} />
      </Row>
      <ErrorNotice error={getRefusalError(write)} />
      {isBlocked && <Text variant="caption">{translate('blocked')}</Text>}
      {isDiscarding && (
        <Row gap={8} wrap>
          <Text variant="caption" style={{ width: '100%' }}>
            {translate('discardWarning')}
          </Text>
          <Button
            size="small"
            variant="danger"
            label={translate('confirmDiscard')}
            onPress={() => void writeQueue.discardWrites([write]).catch(showErrorToast)}
          />
          <Button {...ACTION_PROPS} label={translateCommon('cancel')} onPress={() => setIsDiscarding(false)} />
        </Row>
      )}
      {refusal && !isDiscarding && (
        <Row gap={8} wrap>
          {correctionPath && onCorrect ? (
            <Button size="small" label={translate('correct')} onPress={() => onCorrect(correctionPath)} />
          ) : (
            <Button
              {...ACTION_PROPS}
              label={translateCommon('retry')}
              onPress={() => void writeQueue.retryWrite(id).catch(showErrorToast)}
            />
          )}
          <Button {...ACTION_PROPS} label={translate('discard')} onPress={() => setIsDiscarding(true)} />
        </Row>
      )}
    </Card>
  );
}

/** Counts the waiting or refused `writes`, and opens their list. */
export function UnsentChangesBar({ writes, topInset }: { writes: QueuedWrite[]; topInset: number }): ReactNode {
  const translate = useUnsentTexts();
  const touchTargetSize = useTouchTargetSize();
  const openScreen = useSetAtom(openScreenAtom);
  const [isOpen, setIsOpen] = useState(false);
  const sendableWrites = listSendableWrites(writes);
  const refusedCount = writes.filter(({ refusal }) => refusal).length;
  const { background, color } = TONES[refusedCount > 0 ? 'danger' : 'neutral'];

  function openCorrection(path: string): void {
    setIsOpen(false);
    openScreen(path);
  }

  return (
    <>
      <Touchable
        direction="row"
        justify="center"
        gap={4}
        paddingX={SCREEN_MARGIN}
        background={background}
        style={{ minHeight: touchTargetSize + topInset, paddingTop: topInset }}
        onPress={() => setIsOpen(true)}
      >
        <Text aria-live="polite" variant="captionStrong" color={color} style={{ flexShrink: 1 }}>
          {translate(refusedCount > 0 ? 'refused' : 'waiting', { count: refusedCount || writes.length })}
        </Text>
        <Icon icon={ChevronRight} size={16} color={color} />
      </Touchable>
      {isOpen && (
        <Sheet title={translate('title')} onClose={() => setIsOpen(false)}>
          {sendableWrites.length > 0 && <Text color="mutedText">{translate('explanation')}</Text>}
          {writes.map((write) => (
            <UnsentChange
              key={write.id}
              write={write}
              isBlocked={!write.refusal && !sendableWrites.includes(write)}
              onCorrect={openCorrection}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
