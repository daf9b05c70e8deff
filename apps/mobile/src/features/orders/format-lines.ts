/** `2 × Baleada, 1 × Horchata`. */
export function formatLines(lines: readonly { qty: number; name: string }[]): string {
  return lines.map(({ qty, name }) => `${qty} × ${name}`).join(', ');
}

export function formatOptions(options: readonly { name: string }[]): string {
  return options.map(({ name }) => name).join(', ');
}
