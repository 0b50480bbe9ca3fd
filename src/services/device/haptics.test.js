import {trigger} from 'react-native-haptic-feedback';
import {haptics} from './haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

test.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
])('the kind %s triggers the feedback type %s', (kind, feedbackType) => {
  haptics.trigger(kind);
  expect(trigger).toHaveBeenLastCalledWith(feedbackType);
});
