import type { Page } from '@playwright/test';
import { pressButton } from './app';

/** Question N asks for N², and its first option is the correct one. */
export function formatHemisBank(questionCount: number): string {
  return Array.from({ length: questionCount }, (_, index) => {
    const square = (index + 1) ** 2;
    return [`${index + 1}² = ?`, `#${square}`, square + 1, square + 2].join(
      '\n====\n',
    );
  }).join('\n++++\n');
}

export async function chooseFile(
  page: Page,
  buttonName: RegExp,
  name: string,
  text: string,
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (
    await chooser
  ).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}
