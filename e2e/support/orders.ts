import type { Page } from '@playwright/test';
import { answer, button } from './controls';

export const cardOf = (page: Page, { number }: { number: string }) =>
  page.getByTestId(number).filter({ visible: true });

export const press = (page: Page, name: string) => button(page, name).click();

/** Presses a button, then confirms in the dialog that opens. */
export async function pressAndConfirm(page: Page, name: string, confirmation = name) {
  await press(page, name);
  await answer(page, confirmation);
}

export async function fillLine(page: Page, position: number, desc: string, qty: string, price: string) {
  const line = page.getByTestId(`line-${position}`);
  await line.getByLabel('Description').fill(desc);
  await line.getByLabel('Quantity').fill(qty);
  await line.getByLabel('Unit price').fill(price);
}

export const totalOn = (page: Page) => page.getByTestId('total').filter({ visible: true });
