import { getInstitutionInitials } from './initials';

it.each([
  ['Kelajak axborot texnologiyalari litseyi', 'KL'],
  ['Учебный центр «Парвоз»', 'УП'],
  ['Ufq', 'U'],
  ['Ufq kolleji —', 'UK'],
  ['125-maktab', '125'],
  ['Школа № 7', '7'],
])('abbreviates %s as %s', (name, expected) => {
  expect(getInstitutionInitials(name)).toBe(expected);
});
