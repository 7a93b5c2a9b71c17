import type {Locator, Page} from '@playwright/test';

interface CostInput {
  description: string;
  quantity: string;
  unitPrice: string;
}

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', {name, exact: true});
}

export function getTextbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', {name, exact: true});
}

/** The screens below the current one stay in the document, hidden. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, {exact: true}).filter({visible: true});
}

export function getTicketRow(page: Page, title: string): Locator {
  return page
    .getByRole('button')
    .filter({has: page.getByText(title, {exact: true})});
}

export async function openTicket(page: Page, title: string): Promise<void> {
  await getTicketRow(page, title).click();
  await page.getByRole('heading', {name: title}).waitFor();
}

export async function searchTickets(page: Page, text: string): Promise<void> {
  await page
    .getByRole('searchbox', {name: 'Search title or number'})
    .fill(text);
}

/** Chooses `optionName` in the sheet of the select field `label`. */
export async function chooseOption(
  page: Page,
  label: string,
  optionName: string,
): Promise<void> {
  const option = page.getByRole('radio', {name: optionName, exact: true});
  await page.getByRole('button', {name: `${label}: `}).click();
  await option.click();
  await option.waitFor({state: 'detached'});
}

/** Presses a button of the open sheet, and waits until the sheet has closed. */
export async function submitSheet(
  page: Page,
  buttonName: string,
): Promise<void> {
  const sheet = page.getByRole('dialog');
  await getButton(sheet, buttonName).click();
  await sheet.waitFor({state: 'detached'});
}

export async function addComment(page: Page, body: string): Promise<void> {
  await getTextbox(page, 'Add comment').fill(body);
  await getButton(page, 'Send comment').click();
}

export async function fillCostSheet(
  page: Page,
  {description, quantity, unitPrice}: CostInput,
): Promise<void> {
  await getButton(page, 'Add cost').click();
  await getTextbox(page, 'Description').fill(description);
  await getTextbox(page, 'Quantity').fill(quantity);
  await getTextbox(page, 'Unit price').fill(unitPrice);
}

export async function addCost(page: Page, cost: CostInput): Promise<void> {
  await fillCostSheet(page, cost);
  await submitSheet(page, 'Save cost');
}

export async function closeTicket(
  page: Page,
  resolution: string,
): Promise<void> {
  await getButton(page, 'Close ticket').click();
  await getTextbox(page, 'Resolution').fill(resolution);
  await submitSheet(page, 'Close ticket');
}
