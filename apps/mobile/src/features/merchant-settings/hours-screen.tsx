import { ALL_DAY, DAYS_FROM_MONDAY, replaceIntervals } from '@superapp/domain/opening-hours.ts';
import type { ReactNode } from 'react';
import { showTab, useAppNavigation } from '../../navigation/routes.ts';
import { useDraft } from '../../state/drafts.ts';
import { Button } from '../../ui/button.tsx';
import { Columns } from '../../ui/columns.tsx';
import { DraftNotice } from '../../ui/draft-notice.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { QueryPlaceholder } from '../../ui/states.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { DashboardSkeleton } from '../back-office/dashboard-skeleton.tsx';
import { useHoursTexts } from '../opening-hours/texts.ts';
import { useOwnMerchant, useUpdateMerchant } from '../own-merchant/own-merchant.ts';
import { DayHours } from './day-hours.tsx';
import { useSettingsTexts } from './texts.ts';

const DRAFT_KEY = 'openingHours';
const DAY_COLUMNS = [DAYS_FROM_MONDAY.slice(0, 4), DAYS_FROM_MONDAY.slice(4)];

export function HoursScreen(): ReactNode {
  const translate = useSettingsTexts();
  const translateHours = useHoursTexts();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const merchantQuery = useOwnMerchant();
  const [hours, setHours] = useDraft(DRAFT_KEY, merchantQuery.data?.hours);
  const updateMerchant = useUpdateMerchant(translateHours('hours'), () => {
    setHours(undefined);
    showToast(translate('hoursSaved'));
    showTab(navigation, 'Settings');
  });

  return (
    <Screen
      width="medium"
      title={translateHours('hours')}
      headerActions={
        hours && (
          <Button
            variant="secondary"
            size="small"
            label={translate('alwaysOpen')}
            onPress={() => setHours(replaceIntervals([], DAYS_FROM_MONDAY, [ALL_DAY]))}
          />
        )
      }
      footer={
        hours && (
          <>
            <DraftNotice draftKey={DRAFT_KEY} />
            <Button
              label={translate('saveHours')}
              isLoading={updateMerchant.isPending}
              onPress={() => updateMerchant.mutate({ body: { hours } })}
            />
          </>
        )
      }
    >
      {hours ? (
        <>
          {hours.length === 0 ? (
            <Notice tone="highlight" message={translate('noHours')} />
          ) : (
            <Notice message={translate('hoursHint')} />
          )}
          <Columns>
            {DAY_COLUMNS.map((columnDays) =>
              columnDays.map((day) => (
                <DayHours
                  key={day}
                  day={day}
                  intervals={hours.filter((interval) => interval.day === day)}
                  onChange={(days, intervals) => setHours(replaceIntervals(hours, days, intervals))}
                />
              )),
            )}
          </Columns>
        </>
      ) : (
        <QueryPlaceholder
          query={merchantQuery}
          skeleton={
            <DashboardSkeleton
              columns={[
                [160, 160],
                [160, 160],
              ]}
            />
          }
        />
      )}
    </Screen>
  );
}
