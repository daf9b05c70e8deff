import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { useLanguage } from '../../i18n/i18n.ts';
import { Button } from '../../ui/button.tsx';
import { DateRangePicker, useDateRange } from '../../ui/date-range-picker.tsx';
import { DownloadButton } from '../../ui/file-transfer.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { useConsoleCountry } from '../admin/admin-queries.ts';
import { useMoneyTexts } from './texts.ts';

export function HistoryExportButton(): ReactNode {
  const translate = useMoneyTexts();
  const language = useLanguage();
  const [{ code: country }] = useConsoleCountry();
  const [range, setRange] = useDateRange(country, 30);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon={Download}
        label={translate('exportHistory')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={translate('exportHistory')} onClose={() => setIsOpen(false)}>
          <DateRangePicker country={country} value={range} onChange={setRange} />
          <DownloadButton
            variant="primary"
            routeKey="GET /admin/settlements/export"
            input={{ query: { country, language, ...range } }}
            fileName={translate('historyFile', { country, ...range })}
          />
        </Sheet>
      )}
    </>
  );
}
