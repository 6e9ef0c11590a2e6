import { cleanup, configure } from '@testing-library/react-native';
import { apiServer } from './api/server';
import { socketServer } from './socketServer';

configure({ asyncUtilTimeout: 10_000 });

beforeAll(() => apiServer.start());

beforeEach(() => {
  apiServer.reset();
  socketServer.reset();
});

afterEach(cleanup);

afterAll(() => apiServer.stop());
