import type { OwnMerchant } from '@superapp/domain/contract/merchant-counter.ts';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { showTab, useAppNavigation } from '../../navigation/routes.ts';
import { Illustration } from '../../ui/images.tsx';
import { Card, Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Heading } from '../../ui/text.tsx';
import { useMerchantOrderTexts } from './texts.ts';

/** Lists what a new merchant lacks for receiving orders. Renders nothing once it has items and hours. */
export function SetupChecklist({ merchant: { hasItems, hours } }: { merchant: OwnMerchant }): ReactNode {
  const translate = useMerchantOrderTexts();
  const navigation = useAppNavigation();
  if (hasItems && hours.length > 0) return null;
  return (
    <Card background="primaryTint" border="primaryTint" gap={4}>
      <Row gap={12}>
        <Illustration name="store" size={40} />
        <Heading flex={1}>{translate('setupTitle')}</Heading>
      </Row>
      {!hasItems && (
        <ListRow
          icon={BookOpen}
          title={translate('setupItems')}
          subtitle={translate('setupItemsHint')}
          onPress={() => showTab(navigation, 'Catalogue')}
        />
      )}
      {hours.length === 0 && (
        <ListRow
          icon={Clock}
          title={translate('setupHours')}
          subtitle={translate('setupHoursHint')}
          onPress={() => navigation.navigate('MerchantHours')}
        />
      )}
    </Card>
  );
}
