import { includesEveryWord } from '@superapp/domain/text.ts';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../../ui/button.tsx';
import { ChipGroup } from '../../ui/chips.tsx';
import { Row } from '../../ui/layout.tsx';
import { Field, SearchField } from '../../ui/text-field.tsx';
import { useOwnSections } from './catalogue-queries.ts';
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
