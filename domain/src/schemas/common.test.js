import { describe, expect, it } from 'vitest';
import { coordinatesQuerySchema, titleSchema } from './common.js';

describe('titleSchema', () => {
  it('accepts 80 astral code points', () => {
    expect(titleSchema.safeParse('🪑'.repeat(80)).success).toBe(true);
  });

  it('rejects 81 astral code points', () => {
    expect(titleSchema.safeParse('🪑'.repeat(81)).success).toBe(false);
  });

  it('counts after trimming', () => {
    expect(titleSchema.safeParse('  ab  ').success).toBe(false);
  });

  it.each(['lamp\0', 'lamp\uD83E'])('rejects the unstorable text %j', (text) => {
    expect(titleSchema.safeParse(text).success).toBe(false);
  });
});

describe('coordinatesQuerySchema', () => {
  it('parses decimal strings', () => {
    expect(coordinatesQuerySchema.parse({ lat: '40.5', lng: '-74' })).toEqual({
      lat: 40.5,
      lng: -74,
    });
  });

  it('rejects an empty value', () => {
    expect(coordinatesQuerySchema.safeParse({ lat: '', lng: '-74' }).success).toBe(false);
  });
});
