/** `Colonia Palmira` for `Colonia Palmira, Tegucigalpa`. A pair of coordinates is not split. */
export function getPlaceName({ text }: { text: string }): string {
  return text.replace(/, \D{2}.*/, '');
}
