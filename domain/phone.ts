/**
 * What a phone dials for a number as people write it. An extension follows a pause, which is a comma. The "(0)" after
 * a country code is left out.
 */
export function dialString(phone: string): string {
  const [number = '', ...extension] = phone.replace(/^(\+[\d\s]+)\(0\)/, '$1').split(/ext|[x#,;]/i);
  return [number.replace(/[^\d+]/g, ''), extension.join('').replace(/\D/g, '')].filter(Boolean).join(',');
}
