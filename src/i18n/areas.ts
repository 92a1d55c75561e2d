import account from './messages/account';
import auth from './messages/auth';
import boards from './messages/boards';
import businesses from './messages/businesses';
import chat from './messages/chat';
import common from './messages/common';
import community from './messages/community';
import companion from './messages/companion';
import device from './messages/device';
import distress from './messages/distress';
import editor from './messages/editor';
import events from './messages/events';
import hazards from './messages/hazards';
import home from './messages/home';
import magazine from './messages/magazine';
import me from './messages/me';
import moderation from './messages/moderation';
import publishing from './messages/publishing';
import routes from './messages/routes';
import stable from './messages/stable';
import trips from './messages/trips';

export const AREAS = {
  common,
  account,
  auth,
  boards,
  businesses,
  chat,
  community,
  companion,
  device,
  distress,
  editor,
  events,
  hazards,
  home,
  magazine,
  me,
  moderation,
  publishing,
  routes,
  stable,
  trips,
};
