import { LIMITS } from '@yardline/domain/limits';

const LOCALE = 'en-GB';
const wholeNumbers = new Intl.NumberFormat(LOCALE);

export function formatNumber(value: number): string {
  return wholeNumbers.format(value);
}

export function formatKm(km: number): string {
  return `${formatNumber(km)} km`;
}

export function formatMoney(amount: string, currency: string): string {
  return Number(amount).toLocaleString(LOCALE, { style: 'currency', currency, minimumFractionDigits: 2 });
}

export function formatCount(count: number): string {
  return count > LIMITS.count ? `${LIMITS.count}+` : String(count);
}

export function plural(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
