import { COUNTRY_CODES, getCountry } from '@superapp/domain/countries.ts';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { joinDetails } from '../../i18n/formatters.ts';
import { Button } from '../../ui/button.tsx';
import { Stack } from '../../ui/layout.tsx';
import { ChoiceRow } from '../../ui/list-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Flag } from '../sign-in/flag.tsx';
import { useConsoleCountry, useWorkloads } from './admin-queries.ts';
import { useAdminTexts } from './texts.ts';

export function CountryButton(): ReactNode {
  const translate = useAdminTexts();
  const translateCommon = useCommonTexts();
  const [country, setCountry] = useConsoleCountry();
  const getWorkload = useWorkloads();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon={Globe}
        label={translateCommon(`country.${country.code}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={translate('chooseCountry')} onClose={() => setIsOpen(false)}>
          <Stack role="radiogroup" aria-label={translate('chooseCountry')}>
            {COUNTRY_CODES.map(getWorkload).map(({ country: code, flaggedOrderCount, applicationCount }) => (
              <ChoiceRow
                key={code}
                role="radio"
                leading={<Flag flag={getCountry(code).flag} />}
                title={translateCommon(`country.${code}`)}
                subtitle={joinDetails(
                  flaggedOrderCount > 0 && translate('flaggedOrders', { count: flaggedOrderCount }),
                  applicationCount > 0 && translate('applications', { count: applicationCount }),
                )}
                isSelected={code === country.code}
                onPress={() => {
                  setIsOpen(false);
                  setCountry(code);
                }}
              />
            ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
}
