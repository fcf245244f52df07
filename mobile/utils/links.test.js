import { getPathFromUrl } from './links';

describe('getPathFromUrl', () => {
  it.each([
    ['https://stoopside.example.org/l/listings/1', 'listings/1'],
    ['https://stoopside.example.org/l/corner?lat=40.1&lng=-73.2#top', 'corner?lat=40.1&lng=-73.2'],
    ['stoopside://vouch/abc', 'vouch/abc'],
    ['stoopside:///l/finds/1', 'finds/1'],
    ['exp://127.0.0.1:8081/--/events/1', 'events/1'],
    ['exp://127.0.0.1:8081', ''],
    ['https://stoopside.example.org/?source=email', ''],
  ])('reads %s as "%s"', (url, expectedPath) => {
    expect(getPathFromUrl(url)).toBe(expectedPath);
  });
});
