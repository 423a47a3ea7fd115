import core from './core.json';
import wizard from './wizard.json';
import drafts from './drafts.json';
import refunds from './refunds.json';
import limits from './limits.json';
import simulators from './simulators.json';
import position from './position.json';
import providers from './providers.json';
import profile from './profile.json';
import content from './content.json';
import crash from './crash.json';

export default {
  ...core,
  ...wizard,
  ...drafts,
  ...refunds,
  ...limits,
  ...simulators,
  ...position,
  ...providers,
  ...profile,
  ...content,
  ...crash,
};
