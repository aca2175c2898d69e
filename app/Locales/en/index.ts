import backlog from './backlog.json';
import backup from './backup.json';
import common from './common.json';
import editor from './editor.json';
import habits from './habits.json';
import live from './live.json';
import organize from './organize.json';
import settings from './settings.json';
import timeline from './timeline.json';
import today from './today.json';

export default {
  ...common,
  ...today,
  ...timeline,
  ...live,
  ...backlog,
  ...editor,
  ...organize,
  ...habits,
  ...settings,
  ...backup,
};
