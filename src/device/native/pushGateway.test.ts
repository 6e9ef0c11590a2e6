import { subscribeToServerEvent } from '../../services/socket';
import { createSocketPushGateway } from './pushGateway';

jest.mock('../../services/socket', () => ({
  subscribeToServerEvent: jest.fn(),
}));

const message = { type: 'system', title: 'Darsxona', body: 'Salom', data: {} };

function deliverAfterRegistering(...tokens) {
  const gateway = createSocketPushGateway();
  const handler = jest.fn();
  gateway.onMessage(handler);
  tokens.forEach(token => gateway.register(token));
  subscribeToServerEvent.mock.lastCall[1](message);
  return handler;
}

it('delivers a push event to a registered session', () => {
  expect(deliverAfterRegistering('token')).toHaveBeenCalledWith(message);
});

it('delivers nothing after the session is unregistered', () => {
  expect(deliverAfterRegistering('token', null)).not.toHaveBeenCalled();
});
