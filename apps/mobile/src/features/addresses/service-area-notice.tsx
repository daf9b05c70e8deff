import type { OrderType } from '@superapp/domain/enums.ts';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes.ts';
import { selectedPointAtom } from '../../state/selected-address.ts';
import { Notice } from '../../ui/notice.tsx';
import { useAddressTexts } from './texts.ts';
import { useServiceProblem } from './use-service-area.ts';

/** Explains that the selected address is outside every zone, or that its zone has `orderType` switched off. */
export function ServiceAreaNotice({ orderType }: { orderType?: OrderType }): ReactNode {
  const translate = useAddressTexts();
  const navigation = useAppNavigation();
  const problem = useServiceProblem(useAtomValue(selectedPointAtom), orderType);
  if (!problem) return null;
  const action = { label: translate('changeAddress'), onPress: () => navigation.navigate('Address') };
  return <Notice tone="highlight" message={problem} action={action} />;
}
