import { createPercentRule } from '@superapp/domain/field-rules.ts';
import { insertVertex, isSimplePolygon } from '@superapp/domain/zones.ts';
import { expect, test } from 'vitest';
import { CITY_CENTER, createSquareArea } from '../support/fixture-values.ts';

test.each(['0123', '0213', '3102', '2031'])('corners tapped in the order %s form a simple polygon', (indexes) => {
  const corners = createSquareArea(CITY_CENTER, 5);
  const area = [...indexes].map((index) => corners[index]).reduce(insertVertex, []);
  expect(area).toHaveLength(4);
  expect(isSimplePolygon(area)).toBe(true);
});

test('every percentage with two decimals converts to its exact basis points', () => {
  const rule = createPercentRule(0, 10_000);
  const expectedRates = Array.from({ length: 10_001 }, (_, rateBps) => rateBps);
  expect(expectedRates.map((rateBps) => rule.validate((rateBps / 100).toFixed(2)).value)).toEqual(expectedRates);
  expect(rule.validate(' 4,3 %')).toEqual({ value: 430 });
  for (const text of ['', '4.305', '-1', '100.01', '1e1']) expect(rule.validate(text).error, text).toBeDefined();
});
