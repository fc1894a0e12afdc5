import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { renderScreen } from '@/dev/testing/renderScreen';
import { createEntities } from '@/services/commands/entities';
import { PlaceSheet } from '../components/PlaceSheet';
import { TimelineSection } from '../screens/TimelineSection';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const LISBON = { lat: 38.71, lng: -9.14, label: 'Lisbon' };
const MADRID = { lat: 40.41, lng: -3.69, label: 'Madrid' };
const EVENT_ID = '00000000-0000-4000-8000-000000000001';

function renderTimeline(events) {
  return renderScreen(TimelineSection, {
    seedDatabase: (database) =>
      createEntities(
        database,
        'item',
        events.map((event) => ({ type: 'event', ...event })),
      ),
  });
}

async function renderPlaceSheet(place) {
  const onChange = jest.fn();
  await renderScreen(() => (
    <PlaceSheet isOpen place={place} onChange={onChange} onClose={jest.fn()} />
  ));
  return onChange;
}

async function pressControl(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

it('opens the editor on a new event from the empty state', async () => {
  const { onNavigate } = await renderTimeline([]);

  await pressControl('Add an event');

  expect(onNavigate.mock.lastCall[0]).toMatchObject({
    name: 'ItemEditor',
    params: { type: 'event' },
  });
});

it('shows archived events under their chip', async () => {
  await renderTimeline([{ title: 'Open day', status: 'archived' }]);

  await pressControl('Archived');

  expect(await screen.findByText('Open day')).toBeOnTheScreen();
});

it('applies the tag filter to the map', async () => {
  await renderTimeline([
    { title: 'Tarts', tags: ['food'], place: LISBON },
    { title: 'Prado', place: MADRID },
  ]);
  await pressControl('Show map');
  await screen.findByLabelText('Pin, Prado, Madrid');

  await pressControl('#food');

  await waitFor(() => expect(screen.queryByLabelText('Pin, Prado, Madrid')).not.toBeOnTheScreen());
  expect(screen.getByLabelText('Pin, Tarts, Lisbon')).toBeOnTheScreen();
});

it('opens the event of a pin', async () => {
  const { onNavigate } = await renderTimeline([{ id: EVENT_ID, title: 'Tarts', place: LISBON }]);
  await pressControl('Show map');

  await pressControl('Pin, Tarts, Lisbon');

  expect(onNavigate.mock.lastCall[0]).toMatchObject({
    name: 'ItemEditor',
    params: { itemId: EVENT_ID },
  });
});

it('zooms in to separate the events of a cluster', async () => {
  await renderTimeline([
    { title: 'Tarts', place: LISBON },
    { title: 'Prado', place: MADRID },
    { title: 'Sushi', place: { lat: 35.68, lng: 139.69, label: 'Tokyo' } },
  ]);
  await pressControl('Show map');

  await pressControl('Pin, 2 events');

  expect(await screen.findByLabelText('Pin, Tarts, Lisbon')).toBeOnTheScreen();
});

it('lists the events of a cluster that is one place', async () => {
  await renderTimeline([
    { title: 'Tarts', place: LISBON },
    { title: 'Tram', place: LISBON },
  ]);
  await pressControl('Show map');

  await pressControl('Pin, 2 events, Lisbon');

  expect(await screen.findByLabelText('Tram, No date')).toBeOnTheScreen();
});

describe('PlaceSheet', () => {
  it('returns the typed place', async () => {
    const onChange = await renderPlaceSheet(null);

    fireEvent.changeText(await screen.findByLabelText('Place name'), ' Lisbon ');
    fireEvent.changeText(screen.getByLabelText('Coordinates'), '38.71° N, 9.14° W');
    await pressControl('Save place');

    await waitFor(() => expect(onChange).toHaveBeenCalledWith(LISBON));
  });

  it('explains a longitude that is out of range', async () => {
    await renderPlaceSheet(LISBON);

    fireEvent.changeText(await screen.findByLabelText('Coordinates'), '38.71, -190');
    await pressControl('Save place');

    expect(await screen.findByText('Longitude must be between −180 and 180.')).toBeOnTheScreen();
  });

  it('removes the place', async () => {
    const onChange = await renderPlaceSheet(LISBON);

    await pressControl('Remove place');

    expect(onChange).toHaveBeenCalledWith(null);
  });

  it("hands the place to the phone's map app", async () => {
    await renderPlaceSheet(LISBON);

    await pressControl('Open in Maps');

    expect(openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?ll=38.71,-9.14&q=Lisbon',
        android: 'geo:38.71,-9.14?q=38.71,-9.14(Lisbon)',
      }),
    );
  });
});
