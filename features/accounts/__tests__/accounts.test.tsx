import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import { renderApp } from '@/dev/testing/renderApp';
import { createItem } from '@/services/commands/items';

const EMAIL = 'mina@example.com';

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const enterText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

async function requestCode(device, email = EMAIL) {
  await renderApp(device);
  await enterText('Email', email);
  await pressButton('Send code');
}

async function openAccountSwitcher(device) {
  await renderApp(device);
  await pressButton(/^Account menu/);
  await pressButton(/^Accounts/);
}

it('reaches Home through email, a pasted code and a name', async () => {
  const device = createTestDevice();
  await requestCode(device, ' Mina@Example.com ');
  await screen.findByLabelText('Code');

  await enterText('Code', device.fakeApi.getSignInCode(EMAIL).replace(/^(...)/, ' $1 '));
  await enterText('Your name', 'Mina');
  await pressButton('Open my notebook');

  expect(await screen.findByText(/, Mina$/)).toBeOnTheScreen();
});

it('explains an invalid email address', async () => {
  await requestCode(createTestDevice(), 'mina');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
});

it.each([
  [{ isFailing: true }, /You're offline/],
  [{ refusalStatus: 429 }, /too many codes/],
  [{ refusalStatus: 503 }, /couldn't send the email/],
])('explains a code request that fails with %j', async (switches, expectedMessage) => {
  const device = createTestDevice();
  Object.assign(device.fakeApi.switches, switches);

  await requestCode(device);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it('explains a wrong code', async () => {
  await requestCode(createTestDevice());

  await enterText('Code', '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(/That code isn't right/);
});

it('sends a new code on request', async () => {
  const device = createTestDevice();
  await requestCode(device);
  await screen.findByLabelText('Code');
  device.fakeApi.state.codesByEmail.clear();

  await pressButton('Send a new code');

  await waitFor(() => expect(device.fakeApi.getSignInCode(EMAIL)).toMatch(/^\d{6}$/));
});

it("switches to another saved account's Home", async () => {
  const device = createTestDevice();
  await device.signIn('theo@example.com', 'Theo');
  await device.signIn(EMAIL, 'Mina');
  await openAccountSwitcher(device);

  await pressButton(/^Theo/);

  expect(await screen.findByText(/, Theo$/)).toBeOnTheScreen();
});

it('returns to the account switcher after a 401', async () => {
  const device = createTestDevice();
  const { syncLoop } = await device.signIn();
  await renderApp(device);
  device.fakeApi.switches.refusalStatus = 401;

  syncLoop.requestRun();

  expect(await screen.findByText('Sign in again. Your edits are safe.')).toBeOnTheScreen();
});

it('warns about unsynced edits before signing out', async () => {
  const device = createTestDevice();
  device.fakeApi.switches.isFailing = true;
  const { database } = await device.signIn(EMAIL);
  await createItem(database, { type: 'todo', title: 'Call landlord' });
  await openAccountSwitcher(device);

  await pressButton(`Sign out of ${EMAIL}`);

  expect(await screen.findByText(/deletes 1 change that only this phone has/)).toBeOnTheScreen();
});
