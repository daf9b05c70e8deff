import BookOpen from 'lucide-react-native/icons/book-open';
import type { ScreenDefinition, TabDefinition } from '../../navigation/routes.ts';
import { CatalogueScreen } from './catalogue-screen.tsx';
import { EditItemScreen, NewItemScreen } from './item-screen.tsx';
import { SectionsScreen } from './sections-screen.tsx';
import { useCatalogueTexts } from './texts.ts';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    Sections: undefined;
    NewItem: { sectionId?: string } | undefined;
    EditItem: { itemId: string };
  }
}

export const CATALOGUE_TAB: TabDefinition = {
  name: 'Catalogue',
  path: 'catalogue',
  icon: BookOpen,
  useLabel: () => useCatalogueTexts()('catalogue'),
  component: CatalogueScreen,
};

export const CATALOGUE_SCREENS: ScreenDefinition[] = [
  { name: 'Sections', path: 'catalogue/sections', component: SectionsScreen },
  { name: 'NewItem', path: 'catalogue/new', component: NewItemScreen },
  { name: 'EditItem', path: 'catalogue/items/:itemId', component: EditItemScreen },
];
