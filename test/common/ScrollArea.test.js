import {getRevealOffset} from 'common/ScrollArea/revealOffset';

const FIELD = {top: 300, height: 100};

test('a field that is visible with its buttons causes no scrolling', () => {
  expect(getRevealOffset(FIELD, {top: 50, height: 600})).toBe(50);
});

test('a field under the keyboard is revealed with 80 points for its buttons', () => {
  expect(getRevealOffset(FIELD, {top: 0, height: 250})).toBe(230);
});

test('a field above the viewport is revealed from its top', () => {
  expect(getRevealOffset(FIELD, {top: 500, height: 250})).toBe(300);
});

test('a field keeps its label in view when its buttons do not fit', () => {
  expect(getRevealOffset(FIELD, {top: 0, height: 120})).toBe(300);
});
