import { GrpcStatus } from 'firebase-admin/firestore';
import { asRefusal } from './refusals.js';

const failure = (status) => Object.assign(new Error(status), { code: GrpcStatus[status] });

test.each(['ABORTED', 'DEADLINE_EXCEEDED', 'RESOURCE_EXHAUSTED', 'UNAVAILABLE'])(
  'a database that answers %s is busy',
  (status) => {
    expect(asRefusal(failure(status))).toMatchObject({
      code: 'unavailable',
      details: { reason: 'busy' },
    });
  },
);

test('a missing index stays an error, so that it reaches the logs', () => {
  const error = failure('FAILED_PRECONDITION');
  expect(asRefusal(error)).toBe(error);
});
