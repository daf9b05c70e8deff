import type { Item } from '@superapp/domain/contract/catalogue.ts';
import { findUnsatisfiedGroup } from '@superapp/domain/item-options.ts';
import { LIMITS, MINIMUM_PURCHASE_AGE } from '@superapp/domain/limits.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { calculateSubtotal } from '@superapp/domain/pricing.ts';
import { useState, type ReactNode } from 'react';
import { listOptionIds, type CartLine } from '../../state/cart.ts';
import { Button } from '../../ui/button.tsx';
import { CatalogueImage } from '../../ui/images.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Stepper } from '../../ui/stepper.tsx';
import { Text } from '../../ui/text.tsx';
import { createCartLine } from './cart-line.ts';
import { OptionGroupField } from './option-group-field.tsx';
import { useCartTexts } from './texts.ts';

interface ItemSheetProps {
  item: Item;
  /** The cart line that is being edited. */
  initialLine?: CartLine;
  /** Disables the button and is shown beside it. */
  unavailableReason?: string;
  onSubmit: (line: CartLine) => void;
  onClose: () => void;
}

export function ItemSheet({ item, initialLine, unavailableReason, onSubmit, onClose }: ItemSheetProps): ReactNode {
  const translate = useCartTexts();
  const [optionIds, setOptionIds] = useState(initialLine ? listOptionIds(initialLine) : []);
  const [qty, setQty] = useState(initialLine?.qty ?? 1);
  const line = createCartLine(item, optionIds, qty);
  const unsatisfiedGroup = findUnsatisfiedGroup(item, optionIds);
  const disabledReason =
    unavailableReason ?? (unsatisfiedGroup && translate('missingChoice', { groupName: unsatisfiedGroup.name }));

  const footer = (
    <>
      <Row gap={12}>
        <Text
          aria-live="polite"
          variant={disabledReason ? 'captionStrong' : 'label'}
          color={disabledReason ? 'highlight' : 'text'}
          flex={1}
        >
          {disabledReason ?? translate('quantity')}
        </Text>
        <Stepper
          label={translate('quantity')}
          value={qty}
          minimum={1}
          maximum={LIMITS.lineQuantity}
          onChange={setQty}
        />
      </Row>
      <Button
        label={translate(initialLine ? 'update' : 'add')}
        detail={formatMoney(calculateSubtotal([line]), item.currency)}
        isDisabled={disabledReason !== undefined}
        onPress={() => {
          onClose();
          onSubmit(line);
        }}
      />
    </>
  );

  return (
    <Sheet title={item.name} onClose={onClose} footer={footer}>
      <Row gap={16}>
        {item.imageUrl ? (
          <CatalogueImage imageUrl={item.imageUrl} fallback="package" style={{ width: 136, aspectRatio: 1 }} />
        ) : null}
        <Stack flex={1} gap={4}>
          <Text variant="heading" isNumeric>
            {formatMoney(item.price, item.currency)}
          </Text>
          {item.description ? <Text color="mutedText">{item.description}</Text> : null}
        </Stack>
      </Row>
      {item.ageRestricted && (
        <Notice tone="highlight" message={translate('ageRestricted', { age: MINIMUM_PURCHASE_AGE })} />
      )}
      {item.optionGroups.map((group) => (
        <OptionGroupField key={group.id} item={item} group={group} optionIds={optionIds} onChange={setOptionIds} />
      ))}
    </Sheet>
  );
}
