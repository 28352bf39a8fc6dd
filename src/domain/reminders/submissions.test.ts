import { createTimingAt } from '../../../test/factories';
import { classifySubmissions } from './submissions';

const SUBMISSION = {
  id: 'request',
  fireDate: '2027-01-09',
  fireTime: '09:00',
  fireAt: '2027-01-09T08:00:00.000Z',
  documentIds: ['bill'],
  contentKey: 'content',
};

function classifyAt(localTime: string, scheduledIds: string[], zone?: string) {
  return classifySubmissions([SUBMISSION], new Set(scheduledIds), createTimingAt(localTime, zone));
}

describe('classifySubmissions', () => {
  test('counts a listed request as pending after its time', () => {
    expect(classifyAt('2027-01-09T09:05', ['request'])).toEqual({
      pending: [SUBMISSION],
      delivered: [],
    });
  });

  test('counts an unlisted request as delivered from its time on', () => {
    expect(classifyAt('2027-01-09T09:00', []).delivered).toMatchObject([{ id: 'request' }]);
  });

  test('counts a request that iOS fired at its wall-clock time in another zone as delivered', () => {
    expect(classifyAt('2027-01-09T09:00', [], 'Asia/Tokyo').delivered).toMatchObject([
      { id: 'request' },
    ]);
  });

  test('discards the content of a delivered request', () => {
    expect(classifyAt('2027-01-09T09:00', []).delivered).toMatchObject([{ contentKey: null }]);
  });

  test('discards a request that is unlisted before its time', () => {
    expect(classifyAt('2027-01-09T08:59', [])).toEqual({ pending: [], delivered: [] });
  });

  test('discards a delivered request after two days', () => {
    expect(classifyAt('2027-01-12T00:00', []).delivered).toEqual([]);
  });
});
