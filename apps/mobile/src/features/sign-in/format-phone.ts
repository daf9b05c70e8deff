/** Groups an E.164 number of the six countries: `+504 9999 0000`, `+1 809 555 0100`. Other text is unchanged. */
export function formatPhone(phone: string): string {
  return phone
    .replace(/^(\+50\d)(\d{4})(\d{4})$/, '$1\u00a0$2\u00a0$3')
    .replace(/^(\+1)(\d{3})(\d{3})(\d{4})$/, '$1\u00a0$2\u00a0$3\u00a0$4');
}
