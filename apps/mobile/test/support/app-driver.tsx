import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../src/app';
import { createFakeDevice } from '../fakes/fake-device';
import { backend } from './backend';
import { startServicesAs } from './services';

export async function launchApp(device = createFakeDevice()) {
  await render(<App adapters={{ ...device }} />);
  return device;
}

/** Launches the app on a phone where the user of `client` is already signed in. */
export async function launchAppAs(client, device = createFakeDevice()) {
  await startServicesAs(client, device);
  return launchApp(device);
}

export async function restartApp(device) {
  await screen.unmount();
  await launchApp(device);
}

/** Waits for an enabled control with the accessible name `label`, then presses it. Of several, the topmost is pressed. */
export async function pressControl(label) {
  const control = await waitFor(() => {
    const lastMatch = screen.getAllByLabelText(label).at(-1);
    expect(lastMatch).toBeEnabled();
    return lastMatch;
  });
  await fireEvent.press(control);
}

export async function pressControls(...labels) {
  for (const label of labels) {
    await pressControl(label);
  }
}

export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
  }
}

/** Reports a press of the native back button to the topmost screen of the stack. */
export async function goBack() {
  const topScreen = screen.container.queryAll((element) => element.props.onHeaderBackButtonClicked).at(-1);
  await fireEvent(topScreen, 'headerBackButtonClicked');
}

export async function signInThroughScreens(email) {
  await fillFields({ Email: email });
  await pressControl('Email me a code');
  await screen.findByLabelText('6-digit code');
  await fillFields({ '6-digit code': await backend.mailer.getSignInCode(email) });
  await pressControl('Sign in');
}

export function listTabNames() {
  return screen.getAllByLabelText(/ tab$/).map((tab) => tab.props.accessibilityLabel.replace(/ tab$/, ''));
}
