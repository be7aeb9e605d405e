import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { useBackHandler } from './use-back-handler';

it('consumes the hardware back press on Android only', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onBack = jest.fn();
  renderHook(() => useBackHandler(true, onBack));

  const results = addEventListener.mock.calls.map(([, listener]) => listener());

  expect(results).toEqual(Platform.select({ ios: [], android: [true] }));
  expect(onBack).toHaveBeenCalledTimes(results.length);
});
