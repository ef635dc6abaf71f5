import { once } from 'node:events';
import { createServer } from 'node:http';
import { distanceKm } from '@coffee-cart/core/places';
import fc from 'fast-check';
import { Geocoder } from './geocoder';

const geocoder = new Geocoder({}, console);

describe('with the embedded data', () => {
  test.each([
    ['1 Ferry Building, San Francisco, CA 94111', 'San Francisco, CA 94111'],
    ['2100 Barton Springs Rd, Austin, TX 78746, USA', 'Austin, TX 78746'],
    ['85 Pike St Seattle WA 98101-2085', 'Seattle, WA 98101'],
    ['Springfield 62701', 'Springfield, IL 62701'],
    ['San Juan, PR 00901', 'San Juan, PR 00901'],
  ])('%s is placed by its ZIP code', async (address, place) => {
    expect(await geocoder.locate(address)).toMatchObject({
      precision: 'postcode',
      place,
    });
  });

  test.each([
    ['10700 Pearl Rd, Strongsville, Ohio', 'Strongsville, OH', 41.31, -81.84],
    ['701 SW 6th Ave, Portland, OR', 'Portland, OR', 45.52, -122.68],
    ['portland maine', 'Portland, ME', 43.66, -70.26],
    ['5595 Grand Dr, Saint Louis, MO', 'St. Louis, MO', 38.63, -90.2],
    ['8 Southwark St, London SE1 1TL, UK', 'London, England', 51.51, -0.13],
    ['Corn Street, Bristol BS1 1JQ', 'Bristol, England', 51.46, -2.6],
    ['Bath, Somerset, UK', 'Bath, England', 51.38, -2.36],
    ['93 Front St E, Toronto, ON M5E 1C3', 'Toronto, ON', 43.7, -79.42],
    ['Queen St, Melbourne VIC 3000, Australia', 'Melbourne, VIC', -37.81, 145],
    ['Perth, WA', 'Perth, WA', -31.95, 115.86],
    ['Vancouver, WA', 'Vancouver, WA', 45.64, -122.66],
    ['Atlanta, Georgia', 'Atlanta, GA', 33.75, -84.39],
    ['Tbilisi, Georgia', 'Tbilisi, Georgia', 41.69, 44.83],
    ['Santa Fe, New Mexico', 'Santa Fe, NM', 35.69, -105.94],
    ['Charleston, West Virginia', 'Charleston, WV', 38.35, -81.63],
    ['New York, NY', 'New York City, NY', 40.71, -74.01],
    ['Washington, D.C.', 'Washington, DC', 38.9, -77.04],
    ['Quebec City, QC', 'Québec, QC', 46.81, -71.21],
    ['Newcastle, UK', 'Newcastle upon Tyne, England', 54.97, -1.61],
    ['12 Church St, Paris, France', 'Paris, France', 48.85, 2.35],
    ['5 Rue de Rivoli, 75001 Paris', 'Paris, France', 48.85, 2.35],
    ['Unter den Linden 1, Berlin 10117', 'Berlin, Germany', 52.52, 13.41],
    ['Austin, TX 78476', 'Austin, TX', 30.27, -97.74],
    ['Wapping High St, London E1W 1AA', 'London, England', 51.51, -0.13],
  ])('%s is placed in %s', async (address, place, lat, lng) => {
    const pin = await geocoder.locate(address);
    expect(pin).toMatchObject({ precision: 'town', place });
    expect(distanceKm(pin, { lat, lng })).toBeLessThan(5);
  });

  test.each([
    '',
    'Main Street',
    'Central Park',
    'Central Park 10024',
    'Springfield',
    '12 Church St, Paris',
    '5 Windsor Ct',
    '10700 Pearl Rd',
    'E1W 1AA',
    'USA 34001',
    'G89C+H7',
    'XXXXXXXX+XX',
    '95.5189, -122.6793',
    'constructor, __proto__',
  ])('"%s" gets no pin', async (address) => {
    expect(await geocoder.locate(address)).toBeNull();
  });

  test.each([
    '45.5189, -122.6793',
    'By the fountain (45.5189,-122.6793), Portland, OR',
    '45.5189° N, 122.6793° W',
    '84QVG89C+H7',
    '84qvg89c+h7',
    'G89C+H7 Portland, OR',
    'G89C+H7Q Portland, Oregon',
  ])('%s is an exact spot', async (address) => {
    const pin = await geocoder.locate(address);
    expect(pin.precision).toBe('exact');
    expect(distanceKm(pin, { lat: 45.5189, lng: -122.6793 })).toBeLessThan(
      0.02,
    );
  });

  test('a pin comes with the towns around it', async () => {
    const { landmarks } = await geocoder.locate('Portland, OR');
    expect(landmarks.map(({ name }) => name)).toEqual(
      expect.arrayContaining(['Portland', 'Vancouver', 'Beaverton']),
    );
  });

  test('any text gives a pin on the earth or none', () =>
    fc.assert(
      fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (text) => {
        const pin = await geocoder.locate(`${text}, TX`);
        expect(Math.abs(pin?.lat ?? 0)).toBeLessThanOrEqual(90);
      }),
    ));
});

describe('with a Nominatim server', () => {
  const house = {
    lat: '45.5189',
    lon: '-122.6793',
    display_name: '12, Example Street, Portland',
    place_rank: 30,
  };
  let answer, asked, nominatim;
  const server = createServer((request, reply) => {
    asked = new URL(request.url, 'http://localhost');
    answer(reply);
  });
  const json = (body) => (reply) => reply.end(JSON.stringify(body));

  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    nominatim = new Geocoder(
      { geocoderUrl: `http://127.0.0.1:${server.address().port}` },
      { print: () => {} },
    );
  });
  afterAll(() => {
    server.close().closeAllConnections();
  });

  test('the street is found, and the address stays one parameter', async () => {
    answer = json([house]);
    const address = '12 Example St &limit=9 #2, Portland, OR';
    expect(await nominatim.locate(address)).toMatchObject({
      lat: 45.5189,
      lng: -122.6793,
      precision: 'street',
    });
    expect(asked.pathname).toBe('/search');
    expect(Object.fromEntries(asked.searchParams)).toEqual({
      q: address,
      format: 'jsonv2',
      limit: '1',
    });
  });

  test('an area is approximate, and a whole state is no pin', async () => {
    answer = json([{ ...house, place_rank: 20 }]);
    expect((await nominatim.locate('Pearl District')).precision).toBe('town');
    answer = json([{ ...house, place_rank: 8 }]);
    expect(await nominatim.locate('Oregon')).toBeNull();
  });

  test.each([
    ['finds nothing', json([])],
    ['fails', (reply) => reply.writeHead(500).end()],
    ['answers nonsense', json([{ lat: 'north' }])],
    ['never answers', () => {}],
  ])('the embedded data is used when it %s', async (_, behaviour) => {
    answer = behaviour;
    expect((await nominatim.locate('Austin, TX')).place).toBe('Austin, TX');
  });
});
