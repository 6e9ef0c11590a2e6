import { screen } from '@testing-library/react-native';
import type { LocalFile } from '../src/device/files';
import { openScreen, renderApp } from './renderApp';

type Session = Awaited<ReturnType<typeof renderApp>>;

export async function pressButton({ user }: Session, name: string | RegExp) {
  await user.press(await screen.findByRole('button', { name }));
}

export function openMaterialsTab(courseId: string) {
  return openScreen('CourseDetail', { courseId, tab: 'Materials' });
}

export async function renderMaterialsTab(courseId: string): Promise<Session> {
  const session = await renderApp();
  await openMaterialsTab(courseId);
  return session;
}

export async function addTextbooks(session: Session, ...files: LocalFile[]) {
  session.device.pickers.pickDocuments.mockResolvedValue(files);
  await pressButton(session, 'Material qoʻshish');
  await pressButton(session, /^Darslik/);
}

export async function chooseMenuAction(
  session: Session,
  action: string | RegExp,
) {
  await pressButton(session, /^Amallar: /);
  await pressButton(session, action);
}
