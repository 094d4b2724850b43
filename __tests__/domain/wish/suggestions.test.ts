import { suggest, valuesInUse } from '@/domain/wish/suggestions';
import { sampleWish } from '../../../scripts/samples/records';

test('values come most used first, once each, in their usual spelling', () => {
  const wishes = ['Tech', 'home', 'Home', null, 'Home'].map((category, at) =>
    sampleWish(at, { category })
  );
  expect(valuesInUse(wishes, 'category')).toEqual(['Home', 'Tech']);
});

test('any word may start with what is typed, whatever its case and accents', () => {
  const values = ['Café Noir', 'Pine', 'Alpine', 'Old Pine'];
  expect(suggest(values, 'pi', 5)).toEqual(['Pine', 'Old Pine']);
  expect(suggest(values, 'CAFE', 5)).toEqual(['Café Noir']);
  expect(suggest(values, 'Pine', 5)).toEqual(['Old Pine']);
  expect(suggest(values, '', 2)).toEqual(['Café Noir', 'Pine']);
});
