import { act, renderHook } from '@testing-library/react-native';

import { useSelectAll } from './useSelectAll';

test('selectAll selects the whole value for exactly one render', () => {
  const selections: unknown[] = [];
  const { result } = renderHook(() => {
    const hookResult = useSelectAll('£12,000');
    selections.push(hookResult.selection);
    return hookResult;
  });

  act(() => result.current.selectAll());

  expect(selections).toEqual([undefined, { start: 0, end: 7 }, undefined]);
});
