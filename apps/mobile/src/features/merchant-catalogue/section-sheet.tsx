import type { Section } from '@superapp/domain/contract/catalogue.ts';
import { createTextRule } from '@superapp/domain/field-rules.ts';
import { LIMITS } from '@superapp/domain/limits.ts';
import { isSectionNameTaken } from '@superapp/domain/sections.ts';
import Joi from 'joi';
import type { ReactNode } from 'react';
import { ApiError } from '../../api/api-error.ts';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { useServices } from '../../platform/services.ts';
import { Button } from '../../ui/button.tsx';
import { FormTextField } from '../../ui/form-fields.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { SubmitButton } from '../../ui/submit-button.tsx';
import { useAppForm } from '../../ui/use-app-form.ts';
import { useCatalogueWrite } from './catalogue-commands.ts';
import { useCatalogueTexts } from './texts.ts';

interface SectionSheetProps {
  sections: readonly Section[];
  /** Omitted for a new section. */
  section?: Section;
  onSaved?: (sectionId: string) => void;
  onDelete?: () => void;
  onClose: () => void;
}

export function SectionSheet({ sections, section, onSaved, onDelete, onClose }: SectionSheetProps): ReactNode {
  const translate = useCatalogueTexts();
  const translateCommon = useCommonTexts();
  const { createUuid } = useServices();
  const writeCatalogue = useCatalogueWrite();
  const count = sections.length;
  const form = useAppForm({
    schema: Joi.object<{ name: string; position: number }>({
      name: createTextRule(LIMITS.nameLength),
      position: section ? Joi.number().integer().min(1).max(count) : Joi.any(),
    }),
    defaultValues: {
      name: section?.name ?? '',
      position: String(sections.findIndex(({ id }) => id === section?.id) + 1),
    },
    async onSubmit({ name, position }) {
      const record = { id: section?.id ?? createUuid(), name };
      if (isSectionNameTaken(sections, record))
        throw new ApiError('section_name_in_use', `Another section has name=${name}`, 0, { field: 'name' });
      await (section
        ? writeCatalogue('PATCH /merchant/sections/{sectionId}', record, {
            params: { sectionId: record.id },
            body: { name, index: position - 1 },
          })
        : writeCatalogue('POST /merchant/sections', record, { body: record }));
      onSaved?.(record.id);
      onClose();
    },
  });
  return (
    <Sheet
      title={translate(section ? 'editSection' : 'newSection')}
      onClose={onClose}
      footer={
        <>
          <SubmitButton form={form} label={translateCommon('save')} />
          {onDelete && <Button variant="dangerLink" label={translate('deleteSection')} onPress={onDelete} />}
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={translate('sectionName')}
        autoFocus={!section}
        onSubmitEditing={form.submit}
      />
      {section && count > 1 && (
        <FormTextField
          control={form.control}
          name="position"
          label={translate('position', { count })}
          inputMode="numeric"
        />
      )}
    </Sheet>
  );
}
