import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { buildSignaturePng } from '../../../server/test/factories/documents.ts';
import { pressControls } from './app-driver';

// Rasterising an SVG needs native code. The Playwright journey exports a real drawing.
NativeModules.RNSVGSvgViewModule.toDataURL = (_tag, _options, callback) =>
  callback(buildSignaturePng().toString('base64'));

/** On the signing screen: opens the file, draws a diagonal of `strokeLength` points and confirms. */
export async function signOnScreen({ strokeLength = 100 } = {}) {
  await pressControls('Open document');
  const signatureArea = await screen.findByLabelText('Signature area');
  await fireEvent(signatureArea, 'responderGrant', { nativeEvent: { pageX: 0, pageY: 0, locationX: 0, locationY: 0 } });
  await fireEvent(signatureArea, 'responderMove', { nativeEvent: { pageX: strokeLength, pageY: strokeLength } });
  await pressControls('Confirm signature');
}
