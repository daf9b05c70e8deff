import type { CountryCode } from '@superapp/domain/countries.ts';
import type { ReactNode } from 'react';
import { ApiError } from '../../api/api-error.ts';
import { useUpload } from '../../api/files.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { useServices } from '../../platform/services.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { UploadProgress } from '../../ui/file-transfer.tsx';
import { Row } from '../../ui/layout.tsx';
import { ErrorNotice, Notice } from '../../ui/notice.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { useShowErrorToast } from '../../ui/toast.tsx';
import { useRefreshConsole } from '../admin/admin-queries.ts';
import { useAuditTexts } from '../admin/audit-texts.ts';
import { formatCount } from '../back-office/format-numbers.ts';
import { useCityTexts } from './texts.ts';

function ImportErrors({ error }: { error: Error }): ReactNode {
  const translate = useCityTexts();
  const { rowErrors = [], errorCount = 0 } = error instanceof ApiError ? error.details : {};
  return (
    <>
      <ErrorNotice error={error} />
      {rowErrors.map(({ rowNumber, problem, value }) => (
        <Row key={rowNumber} gap={12} align="flex-start">
          <Badge label={translate('row', { rowNumber })} />
          <Text flex={1}>{translate(`problem.${problem}`, { value })}</Text>
        </Row>
      ))}
      {errorCount > rowErrors.length && (
        <Text variant="caption">{translate('moreErrors', { count: errorCount - rowErrors.length })}</Text>
      )}
    </>
  );
}

export function PlaceImportSheet({ country, onClose }: { country: CountryCode; onClose: () => void }): ReactNode {
  const translate = useCityTexts();
  const translateAudit = useAuditTexts();
  const translateCommon = useCommonTexts();
  const showErrorToast = useShowErrorToast();
  const { pickFile } = useServices();
  const upload = useUpload('POST /admin/places/import', { onSuccess: useRefreshConsole() });

  async function importFile(): Promise<void> {
    const file = await pickFile();
    if (file !== 'cancelled') upload.mutate({ query: { country }, body: file.bytes });
  }

  if (upload.data) {
    const count = upload.data.rowCount ?? 0;
    return (
      <Sheet
        title={translate('importPlaces')}
        onClose={onClose}
        footer={<Button label={translateCommon('done')} onPress={onClose} />}
      >
        <EmptyState
          illustration="success"
          title={
            count > 0
              ? translateAudit('placeCount', { count, formattedCount: formatCount(count) })
              : translate('alreadyImported')
          }
          message={translate('importedHint')}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={translate('importPlaces')}
      onClose={onClose}
      footer={
        upload.isPending ? (
          <UploadProgress progress={upload.progress} />
        ) : (
          <Button label={translate('chooseFile')} onPress={() => void importFile().catch(showErrorToast)} />
        )
      }
    >
      {upload.error && <ImportErrors error={upload.error} />}
      <Text color="mutedText">{translate('importHint', { country: translateCommon(`country.${country}`) })}</Text>
      <Notice message={translate('importExample')} />
    </Sheet>
  );
}
