import { getScrollOffset } from './fieldFocus';

test('a row that is in view causes no scrolling', () => {
  expect(
    getScrollOffset({ top: 200, height: 90 }, { offset: 100, height: 400 }),
  ).toBe(100);
});

test('a row behind the footer moves above it, with the start of the next row', () => {
  expect(
    getScrollOffset({ top: 500, height: 90 }, { offset: 100, height: 400 }),
  ).toBe(222);
});

test('a row above the viewport moves to its top', () => {
  expect(
    getScrollOffset({ top: 50, height: 90 }, { offset: 600, height: 400 }),
  ).toBe(50);
});

test('a row taller than the viewport shows its top', () => {
  expect(
    getScrollOffset({ top: 500, height: 200 }, { offset: 0, height: 120 }),
  ).toBe(500);
});
