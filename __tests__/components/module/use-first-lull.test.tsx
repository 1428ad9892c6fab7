import { act, renderHook } from '@testing-library/react-native';
import { useLayoutEffect, useState } from 'react';

import { useFirstLull } from '@/components/module/use-first-lull';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a screen at rest does not wait, and no later change takes the lull back', () => {
  const { result, rerender } = renderHook(useFirstLull, { initialProps: 0 });
  expect(result.current).toBe(true);
  rerender(1);
  expect(result.current).toBe(true);
});

test('a drag that starts before the deferred render puts it off until the finger rests', () => {
  const { result } = renderHook(() => {
    const [step, setStep] = useState(0);
    useLayoutEffect(() => setStep(1), []);
    return { come: useFirstLull(step), setStep };
  });
  for (let step = 2; step < 20; step++) {
    act(() => jest.advanceTimersByTime(30));
    act(() => result.current.setStep(step));
    expect(result.current.come).toBe(false);
  }
  act(() => jest.advanceTimersByTime(100));
  expect(result.current.come).toBe(true);
});
