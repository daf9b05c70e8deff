import type { Section } from './contract/catalogue.ts';
import { normalizeText } from './text.ts';

/** Names of sections and items are compared without case, accents, repeated spaces and a final period. */
export function normalizeCatalogueName(name: string): string {
  return normalizeText(name.normalize('NFKC')).replace(/\.$/, '');
}

/** An import finds a section by its name, so names must be distinct. */
export function isSectionNameTaken(sections: readonly Section[], { id, name }: Section): boolean {
  return sections.some(
    (section) => section.id !== id && normalizeCatalogueName(section.name) === normalizeCatalogueName(name),
  );
}

/** Returns `sections` with the one that has `sectionId` at `index`, or last if `index` is beyond the end. */
export function moveSection<Entry extends Section>(
  sections: readonly Entry[],
  sectionId: string,
  index: number,
): Entry[] {
  const reorderedSections = sections.filter(({ id }) => id !== sectionId);
  reorderedSections.splice(index, 0, ...sections.filter(({ id }) => id === sectionId));
  return reorderedSections;
}
