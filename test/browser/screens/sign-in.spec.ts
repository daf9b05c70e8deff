import { fillField, pressButton } from '../support/actions.ts';
import { checkScreen } from '../support/check-screen.ts';
import { test } from '../support/fixtures.ts';

test('sign-in and onboarding screens are accessible', async ({ openPage }) => {
  const page = await openPage();
  await checkScreen(page, 'sign-in/sign-in-screen', 'Sign in or sign up');
  await pressButton(page, /^Country/);
  await checkScreen(page, 'sign-in/country-sheet', 'Jamaica');
  await page.getByRole('radio', { name: 'Honduras' }).click();
  await fillField(page, 'Phone number', '9999 0000');
  await pressButton(page, 'Send code');
  await checkScreen(page, 'sign-in/code-screen', /^We sent/);
  const [signInCode] = (await page.getByText(/^Latest code/).innerText()).match(/\d{6}/);
  await fillField(page, 'Code', signInCode);
  await checkScreen(page, 'account/onboarding-screen', 'How will you use the app?');
  await fillField(page, 'Name', 'María Paz');
  await page.getByRole('radio', { name: 'Deliver or drive' }).click();
  await pressButton(page, 'Continue');
  await checkScreen(page, 'account/onboarding-screen:vehicle', 'Make and model');
});
