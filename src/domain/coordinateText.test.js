import {formatCoordinate, parseCoordinate} from './coordinateText';

describe('parseCoordinate', () => {
  it.each([
    ['48.137154, 11.576124', {lat: 48.137154, lng: 11.576124}],
    ['48.1371,11.5761', {lat: 48.1371, lng: 11.5761}],
    [' (−33.8688 151.2093) ', {lat: -33.8688, lng: 151.2093}],
    ['48, 11', {lat: 48, lng: 11}],
    ['0, 32.5', {lat: 0, lng: 32.5}],
    ['40,4168; -3,7038', {lat: 40.4168, lng: -3.7038}],
    ['40,4168, -3,7038', {lat: 40.4168, lng: -3.7038}],
  ])('reads the decimal degrees in "%s"', (text, expected) => {
    expect(parseCoordinate(text)).toEqual(expected);
  });

  it.each([
    ['48°30\'00.0"N 11°15\'36.0"E', {lat: 48.5, lng: 11.26}],
    ['34.6037° S, 58.3816° W', {lat: -34.6037, lng: -58.3816}],
  ])('reads the hemispheres in %s', (text, expected) => {
    expect(parseCoordinate(text)).toEqual(expected);
  });

  it.each([
    'geo:48.1371,11.5761',
    'https://maps.apple.com/?ll=48.1371,11.5761&q=Pin',
    'https://www.google.com/maps/search/?api=1&query=48.1371%2C11.5761',
    'https://www.google.com/maps/@48.1371,11.5761,17z',
    'https://www.google.com/maps/place/Shop/@48.2,11.6,17z/data=!3d48.1371!4d11.5761',
  ])('reads the pin of %s', link => {
    expect(parseCoordinate(link)).toEqual({lat: 48.1371, lng: 11.5761});
  });

  it.each([
    '',
    '14 Linden Road',
    '48.1371',
    '48,11',
    '48.1, 11.5, 12.3',
    '91, 11',
    '48, 181',
    '0, 0',
    "48°75'N 11°15'E",
    'https://maps.app.goo.gl/abc123',
  ])('returns null for "%s"', text => {
    expect(parseCoordinate(text)).toBeNull();
  });
});

describe('formatCoordinate', () => {
  it('writes six decimals', () => {
    expect(formatCoordinate({lat: 48, lng: -3.70381234})).toBe(
      '48.000000, -3.703812',
    );
  });
});
