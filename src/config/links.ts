export const LINK_PREFIX = 'dahara://';
