import { screen } from '@testing-library/react-native';
import { launchApp } from '../testing/launchApp';
import { server } from '../testing/standIn';

const heading = (name) => screen.findByRole('heading', { name });
const tap = async (user, name, role = 'button') => user.press(await screen.findByRole(role, { name }));

test("Back from Home's shortcut returns Home, and the Benefits tab still opens on its menu", async () => {
  const user = await launchApp();
  await tap(user, 'Benefits', 'tab');
  await tap(user, 'Home', 'tab');
  for (const name of ['Limits', 'Global position', 'Limits']) {
    await tap(user, name);
    await heading(name);
    await tap(user, 'Back');
    await heading(/^Hello/);
  }
  await tap(user, 'Benefits', 'tab');
  await tap(user, /^Limits/);
  await tap(user, 'Back');
  expect(await heading('Benefits')).toBeVisible();
});

test('Back from Contacts returns to the screen that led there', async () => {
  server.supportBrackets = [];
  const user = await launchApp({ at: 'HomeSupportSimulator' });
  await tap(user, 'Contacts');
  await heading('Contacts');
  await tap(user, 'Back');
  expect(await heading('Homes and home support')).toBeVisible();
});
