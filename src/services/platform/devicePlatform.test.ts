import Clipboard from '@react-native-clipboard/clipboard';
import { AccessibilityInfo, Linking, Platform, Share } from 'react-native';
import { devicePlatform } from './devicePlatform';

test('sharing hands over plain text, and dismissing the sheet is no failure', async () => {
  const share = jest.spyOn(Share, 'share');
  share.mockResolvedValueOnce({ action: Share.dismissedAction });
  await expect(devicePlatform.share('一\n二')).resolves.toBe('offered');
  expect(share).toHaveBeenCalledWith({ message: '一\n二' });

  share.mockRejectedValueOnce(new Error('No activity'));
  await expect(devicePlatform.share('一')).rejects.toThrow('No activity');
});

test('a link that throws instead of rejecting still rejects', async () => {
  Linking.openURL.mockImplementationOnce(url => {
    throw new Error(`Invalid ${url}`);
  });
  await expect(devicePlatform.openUrl('x')).rejects.toThrow('Invalid x');
});

test('copying reaches the system', async () => {
  await devicePlatform.copy('一');
  expect(Clipboard.setString).toHaveBeenCalledWith('一');
});

test.each(['ios', 'android'])(
  'an announcement waits its turn on %s',
  system => {
    jest.replaceProperty(Platform, 'OS', system);
    devicePlatform.announce(system);
    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenLastCalledWith(system, { queue: true });
  },
);
