import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking, NativeModules } from 'react-native';
import { strokesToPng } from '../../src/services/signaturePng';

const mockViewCommand = jest.fn();
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  dispatchCommand: (_view, _name, args) => mockViewCommand(...args),
}));

const allowLoad = jest.fn();
NativeModules.RNCWebViewModule = {
  shouldStartLoadWithLockIdentifier: allowLoad,
};
const {
  DocumentPreview,
} = require('../../src/services/device/DocumentPreview');
const { SignaturePad } = require('../../src/services/device/SignaturePad');

const webView = () => screen.UNSAFE_getByType('RNCWebView');
const send = (event, nativeEvent) =>
  fireEvent(webView(), event, { nativeEvent });
const lastScript = () => mockViewCommand.mock.lastCall[0];

test('the preview runs no script and follows no link', () => {
  render(<DocumentPreview html="<p>Log</p>" label="Preview" />);
  expect(webView().props.javaScriptEnabled).toBe(false);
  for (const url of [
    'about:blank',
    'https://a.example',
    'app://log?action=pc',
  ]) {
    send('shouldStartLoadWithRequest', { url });
  }
  expect(allowLoad.mock.calls.map(([allowed]) => allowed)).toEqual([
    true,
    false,
    false,
  ]);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

describe('the signature pad', () => {
  const points = [
    { x: 10, y: 10 },
    { x: 90, y: 40 },
  ];

  function signOnPad() {
    const props = {
      ref: createRef(),
      onStrokeStart: jest.fn(),
      onStrokeEnd: jest.fn(),
    };
    render(<SignaturePad label="Sign here" {...props} />);
    send('message', { data: 'BEGIN' });
    send('message', { data: 'END' });
    send('message', { data: JSON.stringify([{ color: 'black', points }]) });
    return props;
  }

  test('gives the small PNG of its strokes', async () => {
    const { ref, onStrokeStart, onStrokeEnd } = signOnPad();
    expect(lastScript()).toContain('getData()');
    expect(await ref.current.read()).toBe(strokesToPng([points]));
    expect(onStrokeStart).toHaveBeenCalledTimes(1);
    expect(onStrokeEnd).toHaveBeenCalledTimes(1);
  });

  test('is empty once cleared', async () => {
    const { ref } = signOnPad();
    ref.current.clear();
    expect(lastScript()).toContain('clearSignature()');
    expect(await ref.current.read()).toBeNull();
  });

  test('is empty once a reload has wiped the drawing', async () => {
    const { ref } = signOnPad();
    send('loadingFinish', { url: 'about:blank' });
    expect(await ref.current.read()).toBeNull();
  });

  test('is made anew, empty, if Android kills its process', async () => {
    const { ref } = signOnPad();
    const dead = webView();
    send('renderProcessGone', { didCrash: false });
    expect([await ref.current.read(), webView() === dead]).toEqual([
      null,
      false,
    ]);
  });

  test('frees its parent when the system takes the touch away', () => {
    const { onStrokeEnd } = signOnPad();
    send('message', { data: 'BEGIN' });
    fireEvent(screen.getByLabelText('Sign here'), 'touchCancel');
    expect(onStrokeEnd).toHaveBeenCalledTimes(2);
  });
});
