import { useCallback, useState, type ReactNode } from 'react';
import { useCommonTexts } from '../i18n/common-texts.ts';
import { createRequiredContext } from '../platform/create-required-context.ts';
import { Button, IrreversibleButton } from './button.tsx';
import { Sheet } from './sheet.tsx';
import { Text } from './text.tsx';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Resolves to whether the user confirmed. */
type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const [DialogContext, useRequestConfirmation] = createRequiredContext<RequestConfirmation>('DialogContext');
export { useRequestConfirmation };

export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const translate = useCommonTexts();
  const [dialog, setDialog] = useState<Confirmation & { resolve: (isConfirmed: boolean) => void }>();
  const requestConfirmation = useCallback<RequestConfirmation>(
    (confirmation) => new Promise((resolve) => setDialog({ ...confirmation, resolve })),
    [],
  );

  function closeDialog(isConfirmed: boolean): void {
    setDialog(undefined);
    dialog?.resolve(isConfirmed);
  }

  return (
    <DialogContext value={requestConfirmation}>
      {children}
      {dialog && (
        <Sheet
          title={dialog.title}
          onClose={() => closeDialog(false)}
          footer={
            <>
              <IrreversibleButton
                variant={dialog.isDestructive ? 'danger' : 'primary'}
                label={dialog.confirmLabel}
                onPress={() => closeDialog(true)}
              />
              <Button
                variant="secondary"
                label={dialog.cancelLabel ?? translate('cancel')}
                onPress={() => closeDialog(false)}
              />
            </>
          }
        >
          {dialog.message ? <Text color="mutedText">{dialog.message}</Text> : null}
        </Sheet>
      )}
    </DialogContext>
  );
}
