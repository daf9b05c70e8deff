import type { Language } from '@superapp/domain/countries.ts';
import { createInstance, type i18n as I18n } from 'i18next';
import { createRequiredContext } from '../platform/create-required-context.ts';

type Texts = Record<string, string>;

/** Plural forms are declared as `key_one` and `key_other`, and requested as `key` with a `count` value. */
type TextKey<English extends Texts> = {
  [Key in keyof English]: Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;
}[keyof English];

export type Translate<Key> = (key: Key, values?: Record<string, string | number>) => string;

const [TextsContext, useTextsContext] = createRequiredContext<{
  i18n: I18n;
  language: Language;
  translatorsByNamespace: Map<string, unknown>;
}>('TextsContext');
export { TextsContext };

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: {},
    initAsync: false,
    keySeparator: false,
    nsSeparator: false,
    // React escapes rendered text, and interpolated user text is never parsed as a template.
    interpolation: { escapeValue: false, skipOnVariables: true },
    react: { useSuspense: false },
  });
  return i18n;
}

/**
 * Declares one feature's texts and returns the hook that translates them. The texts load with the feature's chunk,
 * and the compiler requires a Spanish text for every English key.
 */
export function defineTexts<English extends Texts>(
  namespace: string,
  texts: { en: English; es: NoInfer<Record<keyof English, string>> },
): () => Translate<TextKey<English>> {
  return function useTexts() {
    const { i18n, language, translatorsByNamespace } = useTextsContext();
    if (!translatorsByNamespace.has(namespace)) {
      i18n.addResourceBundle(language, namespace, texts[language]);
      translatorsByNamespace.set(namespace, i18n.getFixedT(language, namespace));
    }
    return translatorsByNamespace.get(namespace) as Translate<TextKey<English>>;
  };
}

export function useLanguage(): Language {
  return useTextsContext().language;
}
