import { spawnSync } from 'node:child_process';

const BARE = [
  '<AppText>Nothing here</AppText>',
  "<AppText>{'Nothing here'}</AppText>",
  "<AppText>{done ? 'Done' : title}</AppText>",
  '<AppText>{`${count} tasks`}</AppText>',
  '<Button title="Save" />',
  "<Button label={title ?? 'Untitled'} />",
  '<View aria-label={`Open ${title}`} />',
  "<Button onPress={() => showToast({ message: 'Saved' })} />",
];

const TRANSLATED = [
  "<AppText>{t(done ? 'grid.done' : 'grid.running')}</AppText>",
  '<Button kind="link" testID="save" title={t(`tabs.${tab}`)} />',
  "<View>{kind === 'link' && <Icon name={done ? 'add' : 'close'} />}</View>",
];

test('the linter refuses a bare string in a screen, and takes a translated one', () => {
  const lines = [...BARE, ...TRANSLATED];
  const { stdout } = spawnSync(
    'npx',
    ['eslint', '--format=json', '--stdin', '--stdin-filename=app/Screens/Today/Example.tsx'],
    { input: `export default [${lines.join(',\n')}];`, encoding: 'utf8' },
  );
  const [{ messages }] = JSON.parse(stdout);
  const refused = messages
    .filter(({ message, severity }) => severity === 2 && message.includes('translation key'))
    .map(({ line }) => lines[line - 1]);
  expect(refused).toEqual(BARE);
});
