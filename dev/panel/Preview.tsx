import { type ReactElement, useState } from 'react';
import iconUrl from '../icon.svg';
import { API_URL } from '../settings';
import { ActionLogSection } from './ActionLogSection';
import { PhoneFrame, type ScreenSize, SCREEN_SIZES } from './PhoneFrame';
import { PhoneSection } from './PhoneSection';
import { SignInSection } from './SignInSection';
import { StudentSections } from './student/StudentSections';

export function Preview(): ReactElement {
  const [screenSize, setScreenSize] = useState<ScreenSize>(SCREEN_SIZES[1]);
  const [launchCount, setLaunchCount] = useState(0);
  const restartApp = () => setLaunchCount(count => count + 1);
  return (
    <div className="preview">
      <PhoneFrame key={launchCount} size={screenSize} />
      <aside className="panel" aria-label="Dev panel">
        <header className="panel-header">
          <img src={iconUrl} alt="" />
          <div>
            <h1>Darsxona preview</h1>
            <p>These tools are not part of the app. API: {API_URL}</p>
          </div>
        </header>
        <div className="panel-columns">
          <div className="stack">
            <SignInSection onSignIn={restartApp} />
            <PhoneSection
              screenSize={screenSize}
              onScreenSizeChange={setScreenSize}
              onRestart={restartApp}
            />
            <ActionLogSection />
          </div>
          <div className="stack">
            <StudentSections />
          </div>
        </div>
      </aside>
    </div>
  );
}
