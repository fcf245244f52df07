import { describe, expect, it } from 'vitest';
import { readConfig } from './config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://stoopside@localhost/stoopside',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Stoopside <hello@example.org>',
  PUBLIC_URL: 'https://example.org/',
};

describe('readConfig', () => {
  it('listens on loopback and trusts no proxy by default', () => {
    expect(readConfig(ENVIRONMENT)).toMatchObject({
      host: '127.0.0.1',
      port: 3000,
      trustProxy: false,
    });
  });

  it('names every missing variable', () => {
    expect(() => readConfig({})).toThrow(/DATABASE_URL.*SMTP_URL.*MAIL_FROM.*PUBLIC_URL/s);
  });

  it('names the invalid value', () => {
    expect(() => readConfig({ ...ENVIRONMENT, SMTP_URL: 'localhost' })).toThrow(
      'SMTP_URL must be an smtp:// or smtps:// URL, received "localhost"',
    );
  });

  it('redacts the password of an invalid URL', () => {
    expect(() => readConfig({ ...ENVIRONMENT, SMTP_URL: 'imap://user:secret@host' })).toThrow(
      'received "imap://user:***@host"',
    );
  });

  it('rejects an http PUBLIC_URL that is not on loopback', () => {
    expect(() => readConfig({ ...ENVIRONMENT, PUBLIC_URL: 'http://example.org' })).toThrow(
      'PUBLIC_URL must be an https:// origin',
    );
  });

  it('treats an empty variable as unset', () => {
    expect(readConfig({ ...ENVIRONMENT, PORT: '' }).port).toBe(3000);
  });

  it('defaults the contact address to the sender', () => {
    expect(readConfig(ENVIRONMENT).contactEmail).toBe('hello@example.org');
  });
});
