/** Behaviour that the web build does not have. Jest renders as iOS, and the native side is scripted. */
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, KeyboardAvoidingView, Linking, Modal, View } from 'react-native';
import Svg from 'react-native-svg';
import { pressControl, typeText } from './support/customer-steps.ts';
import { server } from './support/remote-server.ts';
import { renderApp } from './support/render-app.tsx';
import { createTestDevice } from './support/test-device.tsx';

afterEach(() => {
  View.prototype.measure.mockReset();
  Linking.getInitialURL.mockResolvedValue(null);
});

function launchFromLink(path, user) {
  Linking.getInitialURL.mockResolvedValue(`superapp://${path}`);
  return renderApp({ user, device: createTestDevice({ linkPrefixes: ['superapp://'] }) });
}

async function fillInOnboarding(email) {
  await pressControl('Use e-mail instead');
  await typeText('E-mail', email);
  await pressControl('Send code');
  await screen.findByText(/^We sent a 6-digit code/);
  await typeText('Code', await server.messaging.getLatestCode(email));
  await typeText('Name', 'Ana López');
  await pressControl('Honduras', 'radio');
}

test("offsets keyboard avoidance by the connection banner's height", async () => {
  const bannerHeight = 93;
  const device = await renderApp();
  await screen.findByRole('button', { name: 'Send code' });

  View.prototype.measure.mockImplementation((callback) => callback(0, bannerHeight, 390, 751, 0, bannerHeight));
  device.setOnline(false);

  await waitFor(() =>
    expect(screen.UNSAFE_getByType(KeyboardAvoidingView).props.keyboardVerticalOffset).toBe(bannerHeight),
  );
});

test("Android's Back button returns to the previous step of onboarding", async () => {
  const listeners = new Set();
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const dispatchBackPress = () => [...listeners].reverse().some((listener) => listener());
  await renderApp();
  await fillInOnboarding('back@example.com');
  await pressControl('Deliver or drive', 'radio');
  await screen.findByRole('radio', { name: 'Deliver or drive', checked: true });
  await pressControl('Continue');
  await screen.findByLabelText('Make and model');

  await waitFor(() => expect(dispatchBackPress()).toBe(true));

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Ana López');
  await waitFor(() => expect(dispatchBackPress()).toBe(false));
  addEventListener.mockRestore();
});

test('opens the launch URL after sign-in and onboarding', async () => {
  await launchFromLink('profile');
  await fillInOnboarding('link@example.com');
  await pressControl('Continue');

  expect(await screen.findByRole('tab', { name: 'Profile', selected: true })).toBeOnTheScreen();
});

test('does not open the launch URL again after a sign-out', async () => {
  const customer = await server.createCustomer();
  await launchFromLink(`follow/${'a'.repeat(32)}`, customer);
  await screen.findByText('This link is no longer active');

  await server.call(customer, 'POST /auth/sign-out');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  expect(screen.queryByText('This link is no longer active')).toBeNull();
});

test('announces a field error on iOS, and marks it as a live region for Android', async () => {
  await renderApp();
  await pressControl('Send code');

  expect(await screen.findByRole('alert', { name: 'This is required.' })).toHaveProp(
    'accessibilityLiveRegion',
    'polite',
  );
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith('This is required.', {
      queue: true,
    }),
  );
});

test('a sheet supports landscape', async () => {
  await renderApp();
  await pressControl(/^Country:/);
  await screen.findByRole('radio', { name: 'Honduras' });

  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
});

test('saves the fixed QR code at the size of its view on iOS', async () => {
  const toDataUrl = jest.fn();
  await launchFromLink('counter', (await server.createMerchant()).staff);
  const svg = (await screen.findByLabelText('QR pay code')).findByType(Svg);
  svg.instance.toDataURL = toDataUrl;

  await pressControl('Save to print');

  expect(toDataUrl).toHaveBeenCalledWith(expect.any(Function), { width: svg.props.width, height: svg.props.height });
});
