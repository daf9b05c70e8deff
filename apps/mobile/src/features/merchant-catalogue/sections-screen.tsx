import { FlashList } from '@shopify/flash-list';
import type { OwnSection } from '@superapp/domain/contract/merchant-catalogue.ts';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button, IconButton } from '../../ui/button.tsx';
import { useRequestConfirmation } from '../../ui/dialog.tsx';
import { Divider, Row, Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState, QueryPlaceholder } from '../../ui/states.tsx';
import { SCREEN_MARGIN } from '../../ui/theme.ts';
import { useShowErrorToast } from '../../ui/toast.tsx';
import { useCatalogueWrite } from './catalogue-commands.ts';
import { useOwnSections } from './catalogue-queries.ts';
import { SectionSheet } from './section-sheet.tsx';
import { useCatalogueTexts } from './texts.ts';

export function SectionsScreen(): ReactNode {
  const translate = useCatalogueTexts();
  const requestConfirmation = useRequestConfirmation();
  const showErrorToast = useShowErrorToast();
  const writeCatalogue = useCatalogueWrite();
  const sectionsQuery = useOwnSections();
  const sections = sectionsQuery.data ?? [];
  const [sheet, setSheet] = useState<{ section?: OwnSection }>();
  const editedSection = sheet?.section;

  function moveToIndex(section: OwnSection, index: number): void {
    writeCatalogue('PATCH /merchant/sections/{sectionId}', section, {
      params: { sectionId: section.id },
      body: { index },
    }).catch(showErrorToast);
  }

  async function confirmDeletion(section: OwnSection): Promise<void> {
    setSheet(undefined);
    const isConfirmed = await requestConfirmation({
      title: translate('deleteTitle', { name: section.name }),
      message: section.itemCount > 0 ? translate('deleteSectionMessage', { count: section.itemCount }) : undefined,
      confirmLabel: translate('deleteSection'),
      isDestructive: true,
    });
    if (isConfirmed)
      await writeCatalogue('DELETE /merchant/sections/{sectionId}', section, { params: { sectionId: section.id } });
  }

  const renderRow = ({ item: section, index }: { item: OwnSection; index: number }): ReactElement => (
    <>
      <Row gap={8}>
        <IconButton
          icon={ArrowUp}
          label={translate('moveUp', { name: section.name })}
          isDisabled={index === 0}
          onPress={() => moveToIndex(section, index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          label={translate('moveDown', { name: section.name })}
          isDisabled={index === sections.length - 1}
          onPress={() => moveToIndex(section, index + 1)}
        />
        <Stack flex={1} style={{ paddingLeft: 8 }}>
          <ListRow
            title={section.name}
            subtitle={translate('itemCount', { count: section.itemCount })}
            onPress={() => setSheet({ section })}
          />
        </Stack>
      </Row>
      <Divider />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      title={translate('sections')}
      subtitle={translate('sectionsHint')}
      footer={<Button icon={Plus} label={translate('newSection')} onPress={() => setSheet({})} />}
    >
      <FlashList
        data={sections}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN }}
        ListEmptyComponent={
          sectionsQuery.data ? (
            <EmptyState
              illustration="clipboard"
              title={translate('noSections')}
              message={translate('noSectionsMessage')}
            />
          ) : (
            <QueryPlaceholder query={sectionsQuery} />
          )
        }
      />
      {sheet && (
        <SectionSheet
          sections={sections}
          section={editedSection}
          onDelete={editedSection && (() => void confirmDeletion(editedSection).catch(showErrorToast))}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}
