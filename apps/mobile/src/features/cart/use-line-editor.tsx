import { useSetAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { replaceCartLineAtom } from '../../state/cart.ts';
import { ItemSheet } from './item-sheet.tsx';
import type { CheckedLine } from './use-checked-lines.ts';

export type EditLine = (checkedLine: CheckedLine) => void;

/** The caller renders `sheet` where a change of layout does not unmount it. */
export function useLineEditor(): { editLine: EditLine; sheet: ReactNode } {
  const replaceLine = useSetAtom(replaceCartLineAtom);
  const [editedLine, setEditedLine] = useState<CheckedLine>();
  return {
    editLine: setEditedLine,
    sheet: editedLine?.item && (
      <ItemSheet
        item={editedLine.item}
        initialLine={editedLine.line}
        onSubmit={(nextLine) => replaceLine(editedLine.line, nextLine)}
        onClose={() => setEditedLine(undefined)}
      />
    ),
  };
}
