import type { ScreenDefinition } from '../../navigation/routes.ts';
import { CatalogueImportScreen } from './import-screen.tsx';

declare module '../../navigation/routes.ts' {
  interface ScreenParams {
    CatalogueImport: undefined;
  }
}

export const CATALOGUE_IMPORT_SCREEN: ScreenDefinition = {
  name: 'CatalogueImport',
  path: 'catalogue/import',
  component: CatalogueImportScreen,
};
