import { parseCapacity, parseRemainingDrops } from './inputRules';

describe('parseCapacity', () => {
  it.each([
    [' 600 ', 600],
    ['1,000', 1000],
    ['600 drops', 600],
    ['1 Drop', 1],
    ['0600', 600],
    ['5000', 5000],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseCapacity(text)).toEqual({ isValid: true, value });
  });

  it.each([
    [' ', 'Enter a number'],
    ['0', 'from 1 to 5,000'],
    ['-5', 'from 1 to 5,000'],
    ['5,001', 'from 1 to 5,000'],
    ['1.000', 'whole number'],
    ['60,5', 'whole number'],
    ['0,600', 'whole number'],
    ['30 ml', 'not millilitres'],
    ['6e2', 'digits only'],
    ['lots', 'digits only'],
  ])('refuses "%s" with its cause', (text, message) => {
    expect(parseCapacity(text)).toEqual({
      isValid: false,
      message: expect.stringContaining(message),
    });
  });
});

describe('parseRemainingDrops', () => {
  it.each([0, 600])('accepts the bound %d', (value) => {
    expect(parseRemainingDrops(String(value), 600)).toEqual({ isValid: true, value });
  });

  it('refuses more than the capacity', () => {
    expect(parseRemainingDrops('601', 600)).toMatchObject({
      message: expect.stringContaining('0 to 600'),
    });
  });
});
