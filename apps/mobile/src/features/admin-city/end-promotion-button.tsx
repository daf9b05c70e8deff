import type { AdminPromotion } from '@superapp/domain/contract/admin-city.ts';
import { useState, type ReactNode } from 'react';
import { Button, IrreversibleButton } from '../../ui/button.tsx';
import { ErrorNotice } from '../../ui/notice.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { useAdminAction } from '../admin/admin-queries.ts';
import { usePromotionTexts } from './promotion-texts.ts';

/** Its confirmation is a nested sheet, because iOS cannot present the app's dialog above an open sheet. */
export function EndPromotionButton({
  promotion: { id, code },
  onEnded,
}: {
  promotion: AdminPromotion;
  onEnded: () => void;
}): ReactNode {
  const translate = usePromotionTexts();
  const [isConfirming, setIsConfirming] = useState(false);
  const endPromotion = useAdminAction('POST /admin/promotions/{promotionId}/end', { onSuccess: onEnded });
  return (
    <>
      <Button variant="dangerLink" size="small" label={translate('end')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Sheet
          title={translate('endTitle', { code })}
          onClose={() => setIsConfirming(false)}
          footer={
            <IrreversibleButton
              variant="danger"
              label={translate('endNow')}
              isLoading={endPromotion.isPending}
              onPress={() => endPromotion.mutate({ params: { promotionId: id } })}
            />
          }
        >
          <Text color="mutedText">{translate('endMessage')}</Text>
          <ErrorNotice error={endPromotion.error} />
        </Sheet>
      )}
    </>
  );
}
