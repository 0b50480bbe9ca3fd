import {Linking} from 'react-native';
import {links} from './links';

test('opens the URL through the system', async () => {
  await links.openUrl('mailto:singer@example.com');
  expect(Linking.openURL).toHaveBeenCalledWith('mailto:singer@example.com');
});

test('rejects if no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));
  await expect(links.openUrl('mailto:singer@example.com')).rejects.toThrow(
    'No Activity found',
  );
});
