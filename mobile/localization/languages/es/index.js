import auth from './auth.json';
import board from './board.json';
import chats from './chats.json';
import common from './common.json';
import deck from './deck.json';
import events from './events.json';
import finds from './finds.json';
import help from './help.json';
import listings from './listings.json';
import map from './map.json';
import matches from './matches.json';
import moderation from './moderation.json';
import notifications from './notifications.json';
import offline from './offline.json';
import onboarding from './onboarding.json';
import organizations from './organizations.json';
import photos from './photos.json';
import places from './places.json';
import profiles from './profiles.json';
import requests from './requests.json';
import safety from './safety.json';
import search from './search.json';
import settings from './settings.json';
import vouches from './vouches.json';

export default {
  auth,
  board,
  chats,
  common,
  deck,
  events,
  finds,
  help,
  listings,
  map,
  matches,
  moderation,
  notifications,
  offline,
  onboarding,
  organizations,
  photos,
  places,
  profiles,
  requests,
  safety,
  search,
  settings,
  vouches,
};
