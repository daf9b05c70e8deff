import type { Currency } from '@superapp/domain/countries.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { includesEveryWord } from '@superapp/domain/text.ts';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { joinDetails } from '../../i18n/formatters.ts';
import { useServices } from '../../platform/services.ts';
import { Button } from '../../ui/button.tsx';
import { ChipGroup } from '../../ui/chips.tsx';
import { Card, Row, Stack } from '../../ui/layout.tsx';
import { ChoiceRow, ListRow } from '../../ui/list-row.tsx';
import { Field, SearchField } from '../../ui/text-field.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { applyChanges } from '../own-merchant/apply-changes.ts';
import { ImageField } from '../own-merchant/image-field.tsx';
import { useOwnSections } from './catalogue-queries.ts';
import { OptionGroupSheet, useDescribeSelectionRule, type GroupWithOptions } from './option-group-sheet.tsx';
import type { OwnItem } from './pending-changes.ts';
import { SectionSheet } from './section-sheet.tsx';
import { useCatalogueTexts } from './texts.ts';
import type { ItemControl } from './use-item-form.ts';

const MAX_SECTION_CHIPS = 12;

export function SectionField({ control }: { control: ItemControl }): ReactNode {
  const translate = useCatalogueTexts();
  const sections = useOwnSections().data ?? [];
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'sectionId' });
  const [search, setSearch] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const matches = sections.filter(({ name }) => includesEveryWord(name, search)).slice(0, MAX_SECTION_CHIPS);
  const choices = sections
    .filter((section) => section.id === value || matches.includes(section))
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Field label={translate('section')} error={fieldState.error?.message}>
      {sections.length > MAX_SECTION_CHIPS && (
        <SearchField label={translate('searchSections')} value={search} onChangeText={setSearch} />
      )}
      {choices.length > 0 && (
        <ChipGroup label={translate('section')} choices={choices} value={value} onChange={onChange} />
      )}
      <Row>
        <Button
          variant="tinted"
          size="small"
          icon={Plus}
          label={translate('newSection')}
          onPress={() => setIsCreating(true)}
        />
      </Row>
      {isCreating && <SectionSheet sections={sections} onSaved={onChange} onClose={() => setIsCreating(false)} />}
    </Field>
  );
}

export function ItemImageField({ control, item }: { control: ItemControl; item: OwnItem }): ReactNode {
  const {
    field: { value: imageId, onChange },
  } = useController({ control, name: 'imageId' });
  return (
    <ImageField
      label={useCatalogueTexts()('photo')}
      imageUrl={applyChanges(item, { imageId }).imageUrl}
      onChange={onChange}
    />
  );
}

export function AgeRestrictionField({ control }: { control: ItemControl }): ReactNode {
  const translate = useCatalogueTexts();
  const {
    field: { value, onChange },
  } = useController({ control, name: 'ageRestricted' });
  return (
    <ChoiceRow
      role="switch"
      title={translate('ageRestricted')}
      subtitle={translate('ageRestrictedHint')}
      isSelected={value}
      onPress={() => onChange(!value)}
    />
  );
}

export function OptionGroupsField({ control, currency }: { control: ItemControl; currency: Currency }): ReactNode {
  const translate = useCatalogueTexts();
  const describeSelectionRule = useDescribeSelectionRule();
  const { createUuid } = useServices();
  const {
    field: { value: groups, onChange },
  } = useController({ control, name: 'groups' });
  const [editedGroup, setEditedGroup] = useState<GroupWithOptions>();
  const otherGroups = groups.filter(({ id }) => id !== editedGroup?.id);
  const isNewGroup = otherGroups.length === groups.length;
  const maxOptionCount = LIMITS.itemOptions - otherGroups.flatMap(({ options }) => options).length;

  function addGroup(): void {
    const id = createUuid();
    setEditedGroup({
      id,
      name: '',
      minSelections: 0,
      maxSelections: 1,
      options: [{ id: createUuid(), groupId: id, name: '', priceDelta: 0 }],
    });
  }

  function applyGroups(nextGroups: GroupWithOptions[]): void {
    onChange(nextGroups);
    setEditedGroup(undefined);
  }

  return (
    <Card gap={8}>
      <Stack>
        <Heading>{translate('options')}</Heading>
        <Text variant="caption">{translate('optionsHint')}</Text>
      </Stack>
      {groups.map((group) => (
        <ListRow
          key={group.id}
          title={group.name}
          subtitle={joinDetails(describeSelectionRule(group), group.options.map(({ name }) => name).join(', '))}
          onPress={() => setEditedGroup(group)}
        />
      ))}
      {groups.length < LIMITS.optionGroups && maxOptionCount > 0 && (
        <Button variant="tinted" size="small" icon={Plus} label={translate('addGroup')} onPress={addGroup} />
      )}
      {editedGroup && (
        <OptionGroupSheet
          group={editedGroup}
          currency={currency}
          maxOptionCount={maxOptionCount}
          onSave={(group) =>
            applyGroups(
              isNewGroup ? [...groups, group] : groups.map((other) => (other.id === group.id ? group : other)),
            )
          }
          onRemove={isNewGroup ? undefined : () => applyGroups(otherGroups)}
          onClose={() => setEditedGroup(undefined)}
        />
      )}
    </Card>
  );
}
