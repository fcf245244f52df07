import { createThreadRows } from './threadRows';

const createMessage = (createdAt, fields) => ({
  id: createdAt,
  senderId: 'other',
  kind: 'text',
  requestId: null,
  createdAt,
  ...fields,
});

const createRows = (storedMessages, queueItems = []) =>
  createThreadRows({ storedMessages, queueItems, viewerId: 'viewer' });

describe('createThreadRows', () => {
  it("starts a day at each local day's first message", () => {
    const times = ['2027-01-06T09:00', '2027-01-06T00:01', '2027-01-05T23:59'];

    const rows = createRows(times.map((time) => createMessage(time)));

    expect(rows.map(({ startsDay }) => startsDay)).toEqual([false, true, true]);
  });

  it('ends a group before a gap of more than 5 minutes', () => {
    const times = ['2027-01-06T09:11', '2027-01-06T09:05', '2027-01-06T09:00'];

    const rows = createRows(times.map((time) => createMessage(time)));

    expect(rows.map(({ endsGroup }) => endsGroup)).toEqual([true, true, false]);
  });

  it("sets isLatest only on each request's newest message", () => {
    const rows = createRows([
      createMessage('2027-01-06T11:00', { kind: 'request_accepted', requestId: 'first' }),
      createMessage('2027-01-06T10:00', { kind: 'request_created', requestId: 'second' }),
      createMessage('2027-01-06T09:00', { kind: 'request_created', requestId: 'first' }),
    ]);

    expect(rows.map(({ isLatest }) => isLatest)).toEqual([true, true, false]);
  });

  it("keeps the key of a request's card when a newer message carries the card", () => {
    const created = createMessage('2027-01-06T09:00', {
      kind: 'request_created',
      requestId: 'first',
    });
    const accepted = createMessage('2027-01-06T10:00', {
      kind: 'request_accepted',
      requestId: 'first',
    });

    expect(createRows([accepted, created])[0].key).toBe(createRows([created])[0].key);
  });

  it('has one row for a message that is both stored and queued', () => {
    const message = createMessage('2027-01-06T09:00');

    expect(createRows([message], [{ id: message.id }])).toMatchObject([{ message }]);
  });
});
