import Columns3 from 'lucide-react-native/icons/columns-3';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { hasErrorCode } from '../../api/api-error.ts';
import { CATALOGUE_QUERY_ROUTES } from '../../api/cache-updates.ts';
import { useUpload } from '../../api/files.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { useLanguage } from '../../i18n/i18n.ts';
import { showTab, useAppNavigation } from '../../navigation/routes.ts';
import { useServices } from '../../platform/services.ts';
import { Button } from '../../ui/button.tsx';
import { Columns } from '../../ui/columns.tsx';
import { DownloadButton, UploadProgress } from '../../ui/file-transfer.tsx';
import { Illustration } from '../../ui/images.tsx';
import { Card, Row, Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { ErrorNotice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState, SkeletonRows } from '../../ui/states.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { useShowErrorToast } from '../../ui/toast.tsx';
import { useOwnMerchant } from '../own-merchant/own-merchant.ts';
import { ImportCounts, ImportPreview } from './import-preview.tsx';
import { useImportTexts } from './texts.ts';

function ImportInstructions(): ReactNode {
  const translate = useImportTexts();
  const input = { query: { language: useLanguage() } };
  return (
    <>
      <Row background="primaryTint" radius="card" padding={16} gap={16}>
        <Illustration name="clipboard" size={56} />
        <Stack flex={1} gap={4}>
          <Heading>{translate('introTitle')}</Heading>
          <Text variant="caption">{translate('introMessage')}</Text>
        </Stack>
      </Row>
      <Card gap={0} paddingY={4}>
        <ListRow icon={Columns3} title={translate('requiredColumns')} subtitle={translate('requiredColumnsHint')} />
        <ListRow icon={ListPlus} title={translate('optionalColumns')} subtitle={translate('optionalColumnsHint')} />
        <ListRow icon={ShieldCheck} title={translate('matching')} subtitle={translate('matchingHint')} />
      </Card>
      <Columns>
        <DownloadButton
          routeKey="GET /merchant/items/template"
          input={input}
          fileName={translate('templateFile')}
          label={translate('template')}
        />
        <DownloadButton
          routeKey="GET /merchant/items/export"
          input={input}
          fileName={translate('exportFile')}
          label={translate('export')}
        />
      </Columns>
    </>
  );
}

export function CatalogueImportScreen(): ReactNode {
  const translate = useImportTexts();
  const translateCommon = useCommonTexts();
  const navigation = useAppNavigation();
  const showErrorToast = useShowErrorToast();
  const services = useServices();
  const currency = useOwnMerchant().data?.currency;
  const [fileName, setFileName] = useState<string>();
  const preview = useUpload('POST /merchant/items/import');
  const commit = useUpload('POST /merchant/items/import', { invalidates: CATALOGUE_QUERY_ROUTES });
  const activeUpload = [preview, commit].find(({ isPending }) => isPending);
  const changeCount = preview.data?.errorCount === 0 ? preview.data.createdCount + preview.data.updatedCount : 0;

  async function chooseFile(): Promise<void> {
    const file = await services.pickFile();
    if (file === 'cancelled') return;
    setFileName(file.name);
    commit.reset();
    preview.mutate({ query: { dryRun: true }, body: file.bytes });
  }

  if (commit.data) {
    return (
      <Screen
        title={translate('title')}
        subtitle={fileName}
        footer={<Button label={translate('viewCatalogue')} onPress={() => showTab(navigation, 'Catalogue')} />}
      >
        <Stack>
          <EmptyState illustration="success" title={translate('imported')} />
        </Stack>
        <ImportCounts result={commit.data} />
      </Screen>
    );
  }

  const retryAction =
    preview.isError && hasErrorCode(preview.error, 'offline', 'network_error')
      ? { label: translateCommon('retry'), onPress: () => preview.mutate(preview.variables) }
      : undefined;
  const buttons = (
    <>
      <ErrorNotice error={preview.error ?? commit.error} action={retryAction} />
      {preview.isSuccess && changeCount > 0 && (
        <Button
          label={translate('confirm', { count: changeCount })}
          onPress={() => commit.mutate({ body: preview.variables.body })}
        />
      )}
      <Button
        variant={changeCount > 0 ? 'secondary' : 'primary'}
        icon={Upload}
        label={translate(fileName ? 'chooseAnother' : 'chooseFile')}
        onPress={() => void chooseFile().catch(showErrorToast)}
      />
    </>
  );
  return (
    <Screen
      title={translate('title')}
      subtitle={fileName}
      footer={activeUpload ? <UploadProgress progress={activeUpload.progress} /> : buttons}
    >
      {preview.isPending ? (
        <SkeletonRows />
      ) : preview.data && currency ? (
        <ImportPreview result={preview.data} currency={currency} />
      ) : (
        <ImportInstructions />
      )}
    </Screen>
  );
}
