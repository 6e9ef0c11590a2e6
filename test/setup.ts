import { cleanup, configure } from '@testing-library/react-native';
import { apiServer } from './api/server';
import { socketServer } from './socketServer';

configure({ asyncUtilTimeout: 10_000 });

beforeAll(() => apiServer.start());

beforeEach(() => {
  // Responses and library timers update the whole app between a test's steps, outside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  // The handler modules that `apiServer.reset` runs also register socket handlers.
  socketServer.reset();
  apiServer.reset();
});

afterEach(cleanup);

afterAll(() => apiServer.stop());
