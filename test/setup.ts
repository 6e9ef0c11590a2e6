import { cleanup, configure } from '@testing-library/react-native';
import { apiServer } from './api/server';
import { socketServer } from './socketServer';

configure({ asyncUtilTimeout: 10_000 });

beforeAll(() => apiServer.start());

beforeEach(() => {
  // Responses and library timers update the whole app between a test's steps, outside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  apiServer.reset();
  socketServer.reset();
});

afterEach(cleanup);

afterAll(() => apiServer.stop());
