import type { Currency } from '@superapp/domain/countries.ts';
import { findUnsatisfiedGroup } from '@superapp/domain/item-options.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { formatMoney } from '@superapp/domain/money.ts';
import { calculateSubtotal } from '@superapp/domain/pricing.ts';
import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { getLineKey, listOptionIds, replaceCartLineAtom } from '../../state/cart.ts';
import { CatalogueImage } from '../../ui/images.tsx';
import { Row, Stack, Touchable } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Stepper } from '../../ui/stepper.tsx';
import { Text } from '../../ui/text.tsx';
import { RADII } from '../../ui/theme.ts';
import { formatOptions } from '../orders/format-lines.ts';
import { useCartTexts } from './texts.ts';
import type { CheckedLine } from './use-checked-lines.ts';
import type { EditLine } from './use-line-editor.tsx';

function CartLineRow({
  line,
  item,
  problem,
  currency,
  onEdit,
}: CheckedLine & { currency: Currency; onEdit: () => void }): ReactNode {
  const translate = useCartTexts();
  const translateCommon = useCommonTexts();
  const replaceLine = useSetAtom(replaceCartLineAtom);
  const setQuantity = (qty: number): void => replaceLine(line, { ...line, qty });
  const groupName = item && findUnsatisfiedGroup(item, listOptionIds(line))?.name;

  return (
    <Stack gap={8}>
      <Row gap={8}>
        <Touchable
          accessibilityHint={translate('editLine', { name: line.name })}
          disabled={!item?.inStock}
          onPress={onEdit}
          direction="row"
          gap={12}
          flex={1}
        >
          <CatalogueImage
            imageUrl={item?.imageUrl ?? null}
            fallback="package"
            style={{ width: 52, height: 52, borderRadius: RADII.control }}
          />
          <Stack flex={1}>
            <Text variant="label">{line.name}</Text>
            {line.options.length > 0 && <Text variant="caption">{formatOptions(line.options)}</Text>}
            <Text isNumeric>{formatMoney(calculateSubtotal([line]), currency)}</Text>
          </Stack>
        </Touchable>
        {problem !== 'unavailable' && (
          <Stepper
            label={line.name}
            value={line.qty}
            minimum={0}
            maximum={LIMITS.lineQuantity}
            removesAtZero
            onChange={setQuantity}
          />
        )}
      </Row>
      {problem === 'unavailable' && (
        <Notice
          tone="danger"
          message={translate('unavailable')}
          action={{ label: translateCommon('remove'), onPress: () => setQuantity(0) }}
        />
      )}
      {problem === 'invalid_options' && (
        <Notice
          tone="highlight"
          message={groupName ? translate('missingChoice', { groupName }) : translate('optionsChanged')}
          action={{ label: translate('choose'), onPress: onEdit }}
        />
      )}
    </Stack>
  );
}

interface CartLinesProps {
  checkedLines: CheckedLine[];
  currency: Currency;
  onEdit: EditLine;
}

export function CartLines({ checkedLines, currency, onEdit }: CartLinesProps): ReactNode {
  return (
    <Stack gap={14}>
      {checkedLines.map((checkedLine) => (
        <CartLineRow
          key={getLineKey(checkedLine.line)}
          {...checkedLine}
          currency={currency}
          onEdit={() => onEdit(checkedLine)}
        />
      ))}
    </Stack>
  );
}
