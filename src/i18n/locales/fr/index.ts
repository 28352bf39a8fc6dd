import common from './common.json';

export const fr = {
  common,
};
