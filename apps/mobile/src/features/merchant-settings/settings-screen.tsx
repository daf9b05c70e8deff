import type { OwnMerchant } from '@superapp/domain/contract/merchant-counter.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import UserIcon from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { joinDetails } from '../../i18n/formatters.ts';
import { useAppNavigation } from '../../navigation/routes.ts';
import { Button } from '../../ui/button.tsx';
import { Columns } from '../../ui/columns.tsx';
import { Card, Divider } from '../../ui/layout.tsx';
import { ChoiceRow, ListRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { QueryContent } from '../../ui/states.tsx';
import { Stepper } from '../../ui/stepper.tsx';
import { DashboardSkeleton } from '../back-office/dashboard-skeleton.tsx';
import { WeeklyHours } from '../opening-hours/weekly-hours.tsx';
import { ImageField } from '../own-merchant/image-field.tsx';
import { useOwnMerchant, useUpdateMerchant } from '../own-merchant/own-merchant.ts';
import { DescriptionSheet } from './description-sheet.tsx';
import { useSettingsTexts } from './texts.ts';

const PREPARATION_STEP_MINUTES = 5;

function OrderSettings({ merchant: { paused, preparationMinutes } }: { merchant: OwnMerchant }): ReactNode {
  const translate = useSettingsTexts();
  const translateCommon = useCommonTexts();
  const updatePause = useUpdateMerchant(translate('pause'));
  const updatePreparationTime = useUpdateMerchant(translate('preparationTime'));
  return (
    <Card gap={4} paddingY={4}>
      <ChoiceRow
        role="switch"
        title={translate('pause')}
        subtitle={translate('pauseHint')}
        isSelected={paused}
        onPress={() => updatePause.mutate({ body: { paused: !paused } })}
      />
      <Divider />
      <ListRow
        title={translate('preparationTime')}
        subtitle={translate('preparationHint')}
        trailing={
          <Stepper
            label={translate('preparationTime')}
            value={preparationMinutes}
            minimum={0}
            maximum={LIMITS.preparationMinutes}
            step={PREPARATION_STEP_MINUTES}
            formatValue={(minutes) => translateCommon('minutes', { minutes })}
            onChange={(minutes) => updatePreparationTime.mutate({ body: { preparationMinutes: minutes } })}
          />
        }
      />
    </Card>
  );
}

function StorefrontSettings({ merchant: { imageUrl, description } }: { merchant: OwnMerchant }): ReactNode {
  const translate = useSettingsTexts();
  const updateMerchant = useUpdateMerchant(translate('coverPhoto'));
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card style={{ paddingBottom: 8 }}>
      <ImageField
        label={translate('coverPhoto')}
        imageUrl={imageUrl}
        onChange={(imageId) => updateMerchant.mutate({ body: { imageId } })}
      />
      <ListRow
        title={translate('description')}
        subtitle={description || translate('descriptionHint')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <DescriptionSheet description={description} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

export function SettingsScreen(): ReactNode {
  const translate = useSettingsTexts();
  const navigation = useAppNavigation();
  const merchantQuery = useOwnMerchant();
  return (
    <Screen
      width="wide"
      title={translate('settings')}
      subtitle={joinDetails(merchantQuery.data?.name, merchantQuery.data?.addressText)}
    >
      <QueryContent query={merchantQuery} skeleton={<DashboardSkeleton columns={[[130, 300], [340]]} />}>
        {(merchant) => (
          <Columns>
            <>
              <OrderSettings merchant={merchant} />
              <Card>
                <WeeklyHours hours={merchant.hours} />
                {merchant.hours.length === 0 && <Notice tone="highlight" message={translate('noHours')} />}
                <Button
                  variant="tinted"
                  size="small"
                  label={translate('editHours')}
                  onPress={() => navigation.navigate('MerchantHours')}
                />
              </Card>
            </>
            <StorefrontSettings merchant={merchant} />
          </Columns>
        )}
      </QueryContent>
      <Card paddingY={4}>
        <ListRow
          icon={UserIcon}
          title={translate('profile')}
          subtitle={translate('profileHint')}
          onPress={() => navigation.navigate('StaffProfile')}
        />
      </Card>
    </Screen>
  );
}
