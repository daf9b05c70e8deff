import type { Currency } from '@superapp/domain/countries.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { joinDetails } from '../../i18n/formatters.ts';
import { useServices } from '../../platform/services.ts';
import { Button } from '../../ui/button.tsx';
import { Card, Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { OptionGroupSheet, useDescribeSelectionRule, type GroupWithOptions } from './option-group-sheet.tsx';
import { useCatalogueTexts } from './texts.ts';
import type { ItemControl } from './use-item-form.ts';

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
