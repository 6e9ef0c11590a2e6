import { getInitials } from '../../utils/text';

/** Returns a school's number, or else the first letters of the name's first and last words. */
export function getInstitutionInitials(name: string): string {
  const schoolNumber = name.match(/(?:^|№\s*)(\d{1,3})(?!\d)/)?.[1];
  const words = name.split(/\s+/).filter(word => getInitials(word) !== '');
  return schoolNumber ?? getInitials([words.shift(), words.pop()].join(' '));
}
