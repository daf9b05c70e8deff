import type { Item } from '@superapp/domain/contract/catalogue.ts';
import type { Language } from '@superapp/domain/countries.ts';
import { formatDecimalAmount } from '@superapp/domain/money.ts';
import type { ColumnDefinition } from '../../spreadsheets/find-header.ts';
import { formatOptionText } from './option-text.ts';

export type ItemValues = Pick<
  Item,
  'name' | 'price' | 'description' | 'inStock' | 'ageRestricted' | 'optionGroups' | 'options'
>;

/** `en` and `es` are the exported titles. `otherTitles` is a comma-separated list. */
function defineColumn(
  en: string,
  es: string,
  otherTitles: string,
  isRequired = false,
): ColumnDefinition & Record<Language, string> {
  return { en, es, isRequired, synonyms: [en, es, ...otherTitles.split(',')] };
}

export const CATALOGUE_COLUMNS = {
  section: defineColumn(
    'Section',
    'Sección',
    'section name, category, categoría, sections, secciones, categories, categorías, department, departamento, familia, rubro, grupo, group, línea',
    true,
  ),
  // Inventory systems title the name "description". It is taken as the name only if no other column is.
  name: defineColumn(
    'Name',
    'Nombre',
    'item name, product name, nombre del producto, nombre de producto, nombre producto, nombre del artículo, product, producto, products, productos, artículo, item, plato, platillo, dish, title, título, description, descripción',
    true,
  ),
  price: defineColumn(
    'Price',
    'Precio',
    'precio de venta, precio venta, selling price, retail price, unit price, precio unitario, precio al público, pvp, prices, precios, sale price',
    true,
  ),
  description: defineColumn('Description', 'Descripción', 'details, detalle, detalles'),
  inStock: defineColumn(
    'In stock',
    'Disponible',
    'available, availability, disponibilidad, en stock, en existencia, stock, existencia, existencias, inventory, inventario',
  ),
  ageRestricted: defineColumn(
    'Age restricted',
    'Solo adultos',
    'adults only, age restriction, restricción de edad, restringido, mayor de edad, mayores de edad, 18+',
  ),
  options: defineColumn('Options', 'Opciones', 'modifiers, modificadores'),
};

export type CatalogueColumn = keyof typeof CATALOGUE_COLUMNS;

const BOOLEAN_TEXTS = { en: { true: 'yes', false: 'no' }, es: { true: 'sí', false: 'no' } };

/** The cells of an item, in the order of `CATALOGUE_COLUMNS`. */
export function formatItemRow(section: string, item: ItemValues, language: Language): string[] {
  return [
    section,
    item.name,
    formatDecimalAmount(item.price),
    item.description,
    BOOLEAN_TEXTS[language][`${item.inStock}`],
    BOOLEAN_TEXTS[language][`${item.ageRestricted}`],
    formatOptionText(item),
  ];
}

export const DEFAULT_ITEM_VALUES: ItemValues = {
  name: '',
  price: 0,
  description: '',
  inStock: true,
  ageRestricted: false,
  optionGroups: [],
  options: [],
};
