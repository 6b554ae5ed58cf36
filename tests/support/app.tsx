import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { App } from '@/App';
import { routes } from '@/routes';
import type { Account } from './accounts';
import { addCleanup } from './cleanups';
import { createPhone, type Phone } from './phone';

// With a cold Jest cache, compiling the routes during the first render would use up its timeout.
for (const routePath of routes.keys()) routes(routePath);

let closeApp = () => {};

/** Launches the real app on `phone`, closing the one that is running. */
export async function launchApp(phone: Phone, serviceOverrides = {}) {
  closeApp();
  const { unmount } = render(<App services={await phone.createServices(serviceOverrides)} />);
  closeApp = () => {
    closeApp = () => {};
    unmount();
  };
  addCleanup(() => closeApp());
}

/** Waits for an enabled control, then presses it. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function openRoute(href: string) {
  act(() => router.navigate(href));
}

/** Signs `account` in on a new phone and waits for Learn. */
export async function launchSignedIn(account: Account, serviceOverrides = {}): Promise<Phone> {
  const phone = await createPhone();
  phone.loginId = account.loginId;
  await launchApp(phone, serviceOverrides);
  await press('Continue with Google');
  await screen.findByText('Your journey');
  return phone;
}
