import Clipboard from '@react-native-clipboard/clipboard';
import { AccessibilityInfo, Linking, Share } from 'react-native';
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

test('copying and announcing reach the system', async () => {
  await devicePlatform.copy('一');
  devicePlatform.announce('二');
  expect(Clipboard.setString).toHaveBeenCalledWith('一');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('二');
});
