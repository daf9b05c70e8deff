import type { Item } from '@superapp/domain/contract/catalogue.ts';
import { atom, useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useMemo, type ReactNode } from 'react';
import { cartAtom } from '../../state/cart.ts';
import { GridRow } from '../../ui/card-layout.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Divider, Stack, Touchable } from '../../ui/layout.tsx';
import { Heading, Text } from '../../ui/text.tsx';
import { TOUCH_TARGET_SIZE } from '../../ui/theme.ts';
import { countUnits } from '../cart/cart-line.ts';
import { ItemCard, type ItemLayout } from './item-cards.tsx';
import { useMerchantTexts } from './texts.ts';

const ADD_BUTTON_SIZE = 34;
const ADD_BUTTON_POSITIONS = { row: { right: -8, bottom: -8 }, tile: { right: 2, top: 2 } };

/** A section's name, or the items of one grid row. */
export type MenuRow = string | Item[];

/** `items` must be in section order. */
export function buildMenuRows(items: readonly Item[], columnCount: number): MenuRow[] {
  const rows: MenuRow[] = [];
  let currentRow: Item[] = [];
  for (const item of items) {
    const startsSection = currentRow[0]?.sectionId !== item.sectionId;
    if (startsSection) rows.push(item.section);
    if (startsSection || currentRow.length === columnCount) {
      currentRow = [];
      rows.push(currentRow);
    }
    currentRow.push(item);
  }
  return rows;
}

interface MenuRowViewProps {
  row: MenuRow;
  layout: ItemLayout;
  columnCount: number;
  onOpen: (item: Item) => void;
  /** Omitted while the merchant takes no orders. */
  onAdd?: (item: Item) => void;
}

function AddButton({ item, layout, onPress }: { item: Item; layout: ItemLayout; onPress: () => void }): ReactNode {
  const translate = useMerchantTexts();
  const countAtom = useMemo(
    () => atom((get) => countUnits(get(cartAtom)?.lines.filter(({ itemId }) => itemId === item.id) ?? [])),
    [item.id],
  );
  const count = useAtomValue(countAtom);
  return (
    <Touchable
      aria-label={translate(count > 0 ? 'addAnother' : 'addItem', { name: item.name, count })}
      onPress={onPress}
      padding={(TOUCH_TARGET_SIZE - ADD_BUTTON_SIZE) / 2}
      radius="pill"
      style={{ position: 'absolute', ...ADD_BUTTON_POSITIONS[layout] }}
    >
      <Stack
        background={count > 0 ? 'primary' : 'raised'}
        radius="pill"
        align="center"
        justify="center"
        hasShadow
        style={{ width: ADD_BUTTON_SIZE, height: ADD_BUTTON_SIZE }}
      >
        {count > 0 ? (
          <Text variant="label" color="onPrimary" allowFontScaling={false}>
            {count}
          </Text>
        ) : (
          <Icon icon={Plus} size={18} />
        )}
      </Stack>
    </Touchable>
  );
}

export const MenuRowView = memo(function MenuRowView({
  row,
  layout,
  columnCount,
  onOpen,
  onAdd,
}: MenuRowViewProps): ReactNode {
  if (typeof row === 'string') return <Heading style={{ paddingTop: 6, paddingBottom: 10 }}>{row}</Heading>;
  return (
    <GridRow columnCount={columnCount} gap={layout === 'row' && columnCount > 1 ? 24 : 14}>
      {row.map((item, columnIndex) => (
        <Stack key={columnIndex} gap={14} justify="space-between" style={{ flexGrow: 1 }}>
          <Stack>
            <ItemCard item={item} layout={layout} onPress={() => onOpen(item)} />
            {onAdd && item.inStock && <AddButton item={item} layout={layout} onPress={() => onAdd(item)} />}
          </Stack>
          {layout === 'row' && <Divider />}
        </Stack>
      ))}
    </GridRow>
  );
});
