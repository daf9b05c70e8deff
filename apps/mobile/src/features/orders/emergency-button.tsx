import type { Order } from '@superapp/domain/contract/order-schemas.ts';
import { getCountry } from '@superapp/domain/countries.ts';
import { hasActiveCourier } from '@superapp/domain/order-transitions.ts';
import { isPassengerOrder } from '@superapp/domain/order-types.ts';
import Phone from 'lucide-react-native/icons/phone';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type ReactNode } from 'react';
import { getCourierPoint } from '../../api/courier-state.ts';
import { useLiveCourierState } from '../../api/orders.ts';
import { formatCoordinates } from '../../i18n/formatters.ts';
import { defineTexts } from '../../i18n/i18n.ts';
import { useServices } from '../../platform/services.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { Card } from '../../ui/layout.tsx';
import { ValueRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';

const useEmergencyTexts = defineTexts('emergency', {
  en: {
    title: 'Emergency',
    hint: "The call doesn't send your location. Give the operator these details.",
    plate: 'Plate',
    vehicle: 'Vehicle',
    driver: 'Driver',
    passenger: 'Passenger',
    position: "Vehicle's last position",
    destination: 'Destination',
    call: 'Call {{number}}',
    cannotCall: "This device can't make calls. Dial {{number}} from any phone.",
  },
  es: {
    title: 'Emergencia',
    hint: 'La llamada no envía tu ubicación. Dale estos datos a quien te atienda.',
    plate: 'Placa',
    vehicle: 'Vehículo',
    driver: 'Conductor',
    passenger: 'Pasajero',
    position: 'Última posición del vehículo',
    destination: 'Destino',
    call: 'Llamar al {{number}}',
    cannotCall: 'Este dispositivo no puede llamar. Marca {{number}} desde cualquier teléfono.',
  },
});

function EmergencySheet({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const translate = useEmergencyTexts();
  const services = useServices();
  const [hasCallFailed, setHasCallFailed] = useState(false);
  const position = getCourierPoint(useLiveCourierState(order.courierId));
  const number = getCountry(order.country).emergencyNumber;
  const { courier, dropoff } = order;
  return (
    <Sheet
      title={translate('title')}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          size="large"
          icon={Phone}
          label={translate('call', { number })}
          onPress={() => void services.openUrl(`tel:${number}`).catch(() => setHasCallFailed(true))}
        />
      }
    >
      <Text color="mutedText">{translate('hint')}</Text>
      <Card>
        {courier && (
          <>
            <ValueRow label={translate('plate')} value={courier.vehicle.plate} isEmphasized />
            <ValueRow label={translate('vehicle')} value={courier.vehicle.model} />
            <ValueRow label={translate('driver')} value={courier.name} />
          </>
        )}
        <ValueRow label={translate('passenger')} value={order.customerName} />
        {position && <ValueRow label={translate('position')} value={formatCoordinates(position)} />}
        {dropoff && <ValueRow label={translate('destination')} value={dropoff.text} />}
      </Card>
      {hasCallFailed && <Notice tone="danger" message={translate('cannotCall', { number })} />}
    </Sheet>
  );
}

/** For the passenger and the driver of a ride. Renders nothing for other orders. */
export function EmergencyButton({ order }: { order: Order }): ReactNode {
  const translate = useEmergencyTexts();
  const [isOpen, setIsOpen] = useState(false);
  if (!isPassengerOrder(order) || !hasActiveCourier(order)) return null;
  return (
    <>
      <IconButton icon={ShieldAlert} variant="danger" label={translate('title')} onPress={() => setIsOpen(true)} />
      {isOpen && <EmergencySheet order={order} onClose={() => setIsOpen(false)} />}
    </>
  );
}
