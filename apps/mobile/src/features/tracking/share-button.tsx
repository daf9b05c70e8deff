import type { RouteResponse } from '@superapp/domain/contract/index.ts';
import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { isOrderShareable } from '@superapp/domain/order-transitions.ts';
import { MINUTE_MS } from '@superapp/domain/timeouts.ts';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useServerTimeMs } from '../../api/connection.ts';
import { useApiMutation } from '../../api/mutations.ts';
import { defineTexts } from '../../i18n/i18n.ts';
import { useServices } from '../../platform/services.ts';
import { useDraft } from '../../state/drafts.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { Stack } from '../../ui/layout.tsx';
import { ErrorNotice, Notice } from '../../ui/notice.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';

const useShareTexts = defineTexts('share', {
  en: {
    title: 'Share tracking',
    explanation:
      'Anyone with the link sees your first name, the route, the vehicle and where it is, without signing in. They never see your code, phone or payment.',
    expiry: 'The position is hidden on arrival, and the link expires by itself.',
    share: 'Share link',
    revoke: 'Stop sharing',
    invitation: 'Follow my order live:',
    invitation_ride: 'Follow my trip live:',
    copied: 'Link copied. Paste it into any chat.',
    revoked: 'The links that you shared no longer work.',
  },
  es: {
    title: 'Compartir seguimiento',
    explanation:
      'Quien tenga el enlace verá tu nombre, la ruta, el vehículo y dónde va, sin iniciar sesión. Nunca verá tu código, teléfono ni pago.',
    expiry: 'La posición se oculta al llegar y el enlace vence solo.',
    share: 'Compartir enlace',
    revoke: 'Dejar de compartir',
    invitation: 'Sigue mi pedido en vivo:',
    invitation_ride: 'Sigue mi viaje en vivo:',
    copied: 'Enlace copiado. Pégalo en cualquier chat.',
    revoked: 'Los enlaces que compartiste ya no funcionan.',
  },
});

type ShareLink = RouteResponse<'POST /orders/{orderId}/share-links'>;

function ShareSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const translate = useShareTexts();
  const services = useServices();
  const params = { orderId: order.id };
  const nowMs = useServerTimeMs(MINUTE_MS);
  // The server keeps only a hash, so the device remembers the token.
  const [storedLink, setStoredLink] = useDraft<ShareLink | null>(`shareLink.${order.id}`, null);
  const link = storedLink && Date.parse(storedLink.expiresAt) > nowMs ? storedLink : null;
  const [confirmation, setConfirmation] = useState<'copied' | 'revoked'>();
  const buildUrl = ({ token }: ShareLink): string => `${services.webAppUrl}/follow/${token}`;

  async function shareLink(sharedLink: ShareLink): Promise<void> {
    setStoredLink(sharedLink);
    const text = `${translate('invitation', { context: order.type })} ${buildUrl(sharedLink)}`;
    // If sharing is cancelled or unavailable, the link remains on screen to be copied.
    const result = await services.shareText(text).catch(() => undefined);
    setConfirmation(result === 'copied' ? result : undefined);
  }

  const creation = useApiMutation('POST /orders/{orderId}/share-links', {
    onSuccess: (newLink) => void shareLink(newLink),
  });
  const revocation = useApiMutation('DELETE /orders/{orderId}/share-links', {
    onSuccess() {
      setStoredLink(undefined);
      setConfirmation('revoked');
    },
  });

  return (
    <Sheet
      title={translate('title')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={link ? revocation.error : creation.error} />
          <Button
            icon={Share2}
            label={translate('share')}
            isLoading={creation.isPending}
            onPress={() => (link ? void shareLink(link) : creation.mutate({ params }))}
          />
          {link && (
            <Button
              variant="dangerLink"
              label={translate('revoke')}
              isLoading={revocation.isPending}
              onPress={() => revocation.mutate({ params })}
            />
          )}
        </>
      }
    >
      <Text>{translate('explanation')}</Text>
      <Text variant="caption">{translate('expiry')}</Text>
      {link && (
        <Stack background="surface" radius="control" padding={12}>
          <Text selectable variant="captionStrong">
            {buildUrl(link)}
          </Text>
        </Stack>
      )}
      {confirmation && <Notice tone="primary" message={translate(confirmation)} />}
    </Sheet>
  );
}

/** Renders nothing for an order that cannot be shared. */
export function ShareButton({ order }: { order: Order }): ReactNode {
  const translate = useShareTexts();
  const [isOpen, setIsOpen] = useState(false);
  if (!isOrderShareable(order)) return null;
  return (
    <>
      <IconButton icon={Share2} label={translate('title')} onPress={() => setIsOpen(true)} />
      {isOpen && <ShareSheet order={order} onClose={() => setIsOpen(false)} />}
    </>
  );
}
