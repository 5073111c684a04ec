import { createValueScale } from '../../src/components/charts/chartScales';

const listTicks = (values) =>
  createValueScale(values, { height: 52, minSpan: 0.1, tickCount: 2.5 }).ticks;

test('ticks are round values within the data', () => {
  expect(listTicks([0, 100])).toEqual([0, 50, 100]);
});

test('a range that holds one round value gets two finer ones', () => {
  expect(listTicks([4200, 7600])).toEqual([5000, 7000]);
});

test('constant values get the minimum span', () => {
  expect(listTicks([0, 0])).toEqual([-0.05, 0, 0.05]);
});
