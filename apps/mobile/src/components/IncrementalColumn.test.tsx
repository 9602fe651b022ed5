import { afterEach, expect, it, jest } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { Profiler, useLayoutEffect } from 'react';
import { Dimensions, Text, View } from 'react-native';

import { IncrementalColumn } from './IncrementalColumn';

afterEach(() => {
  jest.restoreAllMocks();
});

/** Renders children of which `childrenPerScreen` fill the window. Returns how many are mounted after each commit. */
function renderColumn(childCount, childrenPerScreen) {
  const childHeight = Dimensions.get('window').height / childrenPerScreen;
  const mountedCounts = [];
  let mountedCount = 0;
  jest
    .spyOn(View.prototype, 'getBoundingClientRect')
    .mockImplementation(() => ({ bottom: mountedCount * childHeight }));

  function Child() {
    useLayoutEffect(() => {
      mountedCount += 1;
    }, []);
    return <Text>child</Text>;
  }

  render(
    <Profiler id="column" onRender={() => mountedCounts.push(mountedCount)}>
      <IncrementalColumn>
        {Array.from({ length: childCount }, (_, index) => (
          <Child key={index} />
        ))}
      </IncrementalColumn>
    </Profiler>,
  );
  return mountedCounts;
}

it('mounts children singly until the screen is full, then in batches', () => {
  expect(renderColumn(20, 2.5)).toEqual([1, 2, 3, 11, 19, 20]);
});

it('mounts every child when the first one overflows the screen', () => {
  renderColumn(20, 0.5);
  expect(screen.getAllByText('child')).toHaveLength(20);
});

it('mounts every child of a long column that has no height', () => {
  renderColumn(80, Infinity);
  expect(screen.getAllByText('child')).toHaveLength(80);
});
