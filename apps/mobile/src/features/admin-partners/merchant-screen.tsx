import type { AdminMerchantDetail, MerchantTerms } from '@superapp/domain/contract/admin-partners.ts';
import { getCountry } from '@superapp/domain/countries.ts';
import { createDecimalRule, createPercentRule } from '@superapp/domain/field-rules.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { convertBpsToPercent, formatMoney } from '@superapp/domain/money.ts';
import Joi from 'joi';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../api/queries.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Button } from '../../ui/button.tsx';
import { Columns } from '../../ui/columns.tsx';
import { DraftNotice } from '../../ui/draft-notice.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { QueryContent } from '../../ui/states.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { Text } from '../../ui/text.tsx';
import { useShowErrorToast } from '../../ui/toast.tsx';
import { useAppForm } from '../../ui/use-app-form.ts';
import { useAdminAction } from '../admin/admin-queries.ts';
import { useFieldTexts } from '../admin/field-texts.ts';
import { useAdminTexts } from '../admin/texts.ts';
import { TitledCard } from '../admin/titled-card.tsx';
import { DashboardSkeleton } from '../back-office/dashboard-skeleton.tsx';
import { FigureRow } from '../back-office/figure-row.tsx';
import { formatCount } from '../back-office/format-numbers.ts';
import { ReasonSheet } from '../back-office/reason-sheet.tsx';
import { FormDecimalField } from '../back-office/setting-fields.tsx';
import { PartnerStatusBadge } from './partner-status-badge.tsx';
import { StaffCard } from './staff-card.tsx';
import { usePartnerTexts } from './texts.ts';

const TERMS_SCHEMA = Joi.object<MerchantTerms>({
  commissionBps: createPercentRule(0, LIMITS.commissionBps),
  cashbackBps: createPercentRule(0, LIMITS.cashbackBps),
  deliveryRadiusKm: createDecimalRule(0.1, LIMITS.deliveryRadiusKm),
});
const TERM_UNITS = [
  ['commissionBps', '%'],
  ['cashbackBps', '%'],
  ['deliveryRadiusKm', 'km'],
] as const;

function TermsCard({ merchant }: { merchant: AdminMerchantDetail }): ReactNode {
  const translate = usePartnerTexts();
  const translateField = useFieldTexts();
  const saveTerms = useAdminAction('PUT /admin/merchants/{merchantId}/terms');
  const draftKey = `merchantTerms.${merchant.id}`;
  const savedFields = {
    commissionBps: String(convertBpsToPercent(merchant.commissionBps)),
    cashbackBps: String(convertBpsToPercent(merchant.cashbackBps)),
    deliveryRadiusKm: String(merchant.deliveryRadiusKm),
  };
  const form = useAppForm({
    schema: TERMS_SCHEMA,
    defaultValues: savedFields,
    draftKey,
    onSubmit: (body) => saveTerms.mutateAsync({ params: { merchantId: merchant.id }, body }),
  });
  return (
    <TitledCard title={translate('terms')}>
      <DraftNotice draftKey={draftKey} onDiscard={() => form.reset(savedFields)} />
      {TERM_UNITS.map(([name, unit]) => (
        <FormDecimalField
          key={name}
          control={form.control}
          name={name}
          label={translateField(name)}
          hint={translate(`hint.${name}`)}
          unit={unit}
        />
      ))}
      <SubmitButton form={form} label={translate('saveTerms')} />
    </TitledCard>
  );
}

function AccessCard({ merchant: { id, name, isSuspended } }: { merchant: AdminMerchantDetail }): ReactNode {
  const translate = usePartnerTexts();
  const [isSuspending, setIsSuspending] = useState(false);
  const suspendMerchant = useAdminAction('POST /admin/merchants/{merchantId}/suspend');
  const reinstateMerchant = useAdminAction('POST /admin/merchants/{merchantId}/reinstate', {
    onError: useShowErrorToast(),
  });
  const params = { merchantId: id };
  return (
    <TitledCard title={translate('access')}>
      <Text color="mutedText">{translate(isSuspended ? 'suspendedHint' : 'activeHint')}</Text>
      {isSuspended ? (
        <Button
          size="small"
          label={translate('reinstate')}
          isLoading={reinstateMerchant.isPending}
          onPress={() => reinstateMerchant.mutate({ params })}
        />
      ) : (
        <Button size="small" variant="danger" label={translate('suspend')} onPress={() => setIsSuspending(true)} />
      )}
      {isSuspending && (
        <ReasonSheet
          title={translate('suspendTitle', { name })}
          message={translate('suspendMerchantMessage')}
          confirmLabel={translate('suspend')}
          draftKey={`suspensionReason.${id}`}
          onSubmit={(body) => suspendMerchant.mutateAsync({ params, body })}
          onClose={() => setIsSuspending(false)}
        />
      )}
    </TitledCard>
  );
}

export function MerchantScreen({ route: { params } }: ScreenProps<'AdminMerchant'>): ReactNode {
  const translate = usePartnerTexts();
  const translateAdmin = useAdminTexts();
  const query = useApiQuery('GET /admin/merchants/{merchantId}', { params }, { staleTime: 0 });
  return (
    <Screen
      title={query.data?.name ?? translateAdmin('merchant')}
      subtitle={query.data?.addressText}
      headerActions={query.data && <PartnerStatusBadge partner={query.data} />}
      width="wide"
    >
      <QueryContent
        query={query}
        skeleton={<DashboardSkeleton figureCount={3} columns={[[450], [290, 144]]} weights={[3, 2]} />}
      >
        {(merchant) => (
          <>
            {(!merchant.hasHours || merchant.itemCount === 0) && (
              <Notice tone="highlight" message={translate('notReady')} />
            )}
            <FigureRow
              figures={[
                {
                  label: translateAdmin('balance'),
                  value: formatMoney(merchant.balance, getCountry(merchant.country).currency),
                },
                { label: translate('itemCount'), value: formatCount(merchant.itemCount) },
                { label: translate('payCode'), value: merchant.payCode },
              ]}
            />
            <Columns weights={[3, 2]}>
              <TermsCard key={TERM_UNITS.map(([name]) => merchant[name]).join()} merchant={merchant} />
              <>
                <StaffCard merchant={merchant} />
                <AccessCard merchant={merchant} />
              </>
            </Columns>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
