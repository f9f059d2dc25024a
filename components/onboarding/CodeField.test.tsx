import {extractCode} from './CodeField';

describe('extractCode', () => {
  it.each([
    ['12', '12'],
    ['012345', '012345'],
    [' 123 456\n', '123456'],
    ['1234567', '123456'],
    ['Valid for 10 minutes: 654321.', '654321'],
  ])('reads %j as %j', (text, expectedCode) => {
    expect(extractCode(text)).toBe(expectedCode);
  });
});
