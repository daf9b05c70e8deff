import type { Item } from '@superapp/domain/contract/catalogue.ts';
import { listGroupOptions, type OptionGroup } from '@superapp/domain/item-options.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ChoiceRow } from '../../ui/list-row.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { useCartTexts } from './texts.ts';

function getRuleTextKey({
  minSelections,
  maxSelections,
}: OptionGroup): 'chooseExactly' | 'chooseUpTo' | 'chooseBetween' {
  if (minSelections === maxSelections) return 'chooseExactly';
  return minSelections === 0 ? 'chooseUpTo' : 'chooseBetween';
}

interface OptionGroupFieldProps {
  item: Item;
  group: OptionGroup;
  /** The selected options of all groups. */
  optionIds: string[];
  onChange: (optionIds: string[]) => void;
}

export function OptionGroupField({ item, group, optionIds, onChange }: OptionGroupFieldProps): ReactNode {
  const translate = useCartTexts();
  const { minSelections: minimum, maxSelections: maximum } = group;
  const options = listGroupOptions(item, group);
  const selectedIds = options.map(({ id }) => id).filter((id) => optionIds.includes(id));
  const isRadioGroup = minimum === 1 && maximum === 1;
  const requiredTone = selectedIds.length < minimum ? 'highlight' : 'primary';

  function toggleOption(optionId: string): void {
    if (!selectedIds.includes(optionId)) {
      onChange([...optionIds.filter((id) => maximum > 1 || !selectedIds.includes(id)), optionId]);
    } else if (!isRadioGroup || selectedIds.length > maximum) {
      onChange(optionIds.filter((id) => id !== optionId));
    }
  }

  return (
    <Stack>
      <Row gap={8}>
        <Stack flex={1}>
          <Heading>{group.name}</Heading>
          <Text variant="caption">{translate(getRuleTextKey(group), { minimum, maximum })}</Text>
        </Stack>
        {minimum > 0 ? (
          <Badge tone={requiredTone} label={translate('required')} />
        ) : (
          <Badge label={translate('optional')} />
        )}
      </Row>
      <Stack role={isRadioGroup ? 'radiogroup' : 'group'} aria-label={group.name}>
        {options.map(({ id, name, priceDelta }) => (
          <ChoiceRow
            key={id}
            role={isRadioGroup ? 'radio' : 'checkbox'}
            title={name}
            trailing={
              priceDelta > 0 && <Text color="mutedText" isNumeric>{`+${formatMoney(priceDelta, item.currency)}`}</Text>
            }
            isSelected={selectedIds.includes(id)}
            isDisabled={maximum !== 1 && selectedIds.length >= maximum && !selectedIds.includes(id)}
            onPress={() => toggleOption(id)}
          />
        ))}
      </Stack>
    </Stack>
  );
}
