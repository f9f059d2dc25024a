import {formatBoardLength, parseBoardLength} from './boardLength';

it.each([
  ['5\'10"', 70],
  ['5’10”', 70],
  ["5' 10", 70],
  ['5 10', 70],
  ['5.10', 70],
  ['6,2', 74],
  ['5ft 10in', 70],
  ["5'10.5", 70.5],
  ["9'", 108],
  ['9', 108],
  [' ', null],
  ["5'12", NaN],
  ['510', NaN],
  ['long', NaN],
])('parses %s as %p inches', (text, expected) => {
  expect(parseBoardLength(text)).toBe(expected);
});

it.each([
  [70, '5\'10"'],
  [108, '9\'0"'],
  [70.5, '5\'10.5"'],
])('formats %p inches as %s', (lengthIn, expected) => {
  expect(formatBoardLength(lengthIn)).toBe(expected);
});
