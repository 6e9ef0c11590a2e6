import type { LocalFile } from '../src/device/files';
import { pressButton } from './actions';
import { openScreen, renderApp } from './renderApp';

type Session = Awaited<ReturnType<typeof renderApp>>;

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
  await pressButton('Material qoʻshish');
  await pressButton(/^Darslik/);
}

export async function chooseMenuAction(action: string | RegExp) {
  await pressButton(/^Amallar: /);
  await pressButton(action);
}
