import { createEvent } from '@stoopside/dev/testing/factories/events';
import { createOrganization } from '@stoopside/dev/testing/factories/organizations';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { DAY_MS } from '@stoopside/domain/durations';
import { screen } from '@testing-library/react-native';
import { addLibraryPhoto, pickDateTime, press, typeText } from '../support/actions';
import { setUpTestApp } from '../support/testApp';

// Daylight saving time starts on this day, as on 2027-03-14, and it stays in the future for longer.
const CLOCK_CHANGE_DATE = '2055-03-14';
const { server, phone } = setUpTestApp();

const openFlyer = (event, member = event.steward) =>
  phone.launchApp({ member, path: `events/${event.id}` });

/** Jest cannot change the zone of its process, so this changes what the app can observe of it. */
function mockLosAngelesTimeZone() {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) =>
        new DateTimeFormat(locale, { timeZone: 'America/Los_Angeles', ...options }),
    );
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(7 * 60);
}

async function fillNewEvent(steward) {
  await phone.launchApp({ member: steward, path: 'community/events' });
  await press('New event');
  await typeText('Title', 'Repair café');
  await typeText('Place', 'Library annex');
  await pickDateTime('Starts', `${CLOCK_CHANGE_DATE}T10:00`);
}

describe('the event list', () => {
  it('marks a cached event "Past" once it has ended', async () => {
    const { steward } = await createEvent(server);
    await phone.launchApp({ member: steward, path: 'community/events' });
    await screen.findByText('Repair café');
    await phone.setAirplaneMode(true);

    phone.advanceClocks(2 * DAY_MS);
    await phone.returnFromBackground();

    expect(await screen.findByRole('button', { name: /Repair café.*Past/ })).toBeOnTheScreen();
  });
});

describe('the flyer page', () => {
  it('counts a member who presses Going', async () => {
    await openFlyer(await createEvent(server), await createActiveProfile(server));

    await press('Going');

    expect(await screen.findByText('1 neighbor is going')).toBeOnTheScreen();
  });

  it("hands the event's instants and zone to the calendar", async () => {
    const event = await createEvent(server);
    await openFlyer(event);

    await press('Add to calendar');

    const { title, startsAt, endsAt, timeZone } = event;
    expect(phone.services.calendar.addEvent).toHaveBeenCalledWith(
      expect.objectContaining({ title, startsAt, endsAt, timeZone }),
    );
  });

  it('offers system settings when the calendar is denied', async () => {
    phone.services.calendar.addEvent.mockResolvedValue('denied');
    await openFlyer(await createEvent(server));

    await press('Add to calendar');

    expect(await screen.findByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
  });

  it("shares the event's link", async () => {
    const event = await createEvent(server);
    await openFlyer(event);

    await press('Share');

    const [{ url }] = phone.services.system.shareLink.mock.lastCall;
    expect(url).toBe(`${phone.services.apiUrl}/l/events/${event.id}`);
  });

  it('says so after a steward cancels', async () => {
    await openFlyer(await createEvent(server));
    await press('More options');
    await press('Cancel event');
    await screen.findByText('Cancel “Repair café”?');

    await press('Cancel event');

    expect(await screen.findByText('This event was canceled')).toBeOnTheScreen();
  });
});

describe('the event form', () => {
  it("stores a time entered in Los Angeles in the event's zone", async () => {
    const { steward } = await createOrganization(server);
    mockLosAngelesTimeZone();
    await fillNewEvent(steward);

    await press('Post event');

    await screen.findByText('Your event is posted.');
    const { body } = await steward.api.get('/events');
    expect(body.items[0].startsAt).toBe(`${CLOCK_CHANGE_DATE}T14:00:00.000Z`);
  });

  it("leads a phone in Los Angeles to a flyer in the event's zone", async () => {
    const { steward } = await createOrganization(server);
    mockLosAngelesTimeZone();
    await fillNewEvent(steward);

    await press('Post event');

    expect(await screen.findByText(/^10:00\sAM – 12:00\sPM · New York time$/)).toBeOnTheScreen();
  });

  it('shows beside the start that daylight saving skips its time', async () => {
    await fillNewEvent((await createOrganization(server)).steward);
    await pickDateTime('Starts', `${CLOCK_CHANGE_DATE}T02:30`);

    await press('Post event');

    expect(await screen.findAllByText(/^Clocks skip that time/)).not.toHaveLength(0);
  });

  it('keeps a draft after a failed save', async () => {
    await fillNewEvent((await createOrganization(server)).steward);
    phone.network.disconnect();
    await press('Post event');
    await screen.findByText(/We can't reach Stoopside/);

    await press('Close');
    await press('New event');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Repair café');
  });

  it('adds a flyer photo in an edit', async () => {
    await openFlyer(await createEvent(server));
    await press('More options');
    await press('Edit event');
    await addLibraryPhoto();
    await screen.findByRole('button', { name: 'Remove photo 1' });

    await press('Save changes');

    expect(await screen.findByRole('button', { name: 'Open photo 1 of 1' })).toBeOnTheScreen();
  });
});
