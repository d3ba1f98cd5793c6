import { type Migration, runMigrations } from './migrations';

const MIGRATIONS: Migration[] = [
  {
    version: 2,
    migrateEntries(entries) {
      entries.set('count', String(JSON.parse(entries.get('legacy')!).count));
      entries.delete('legacy');
    },
  },
  {
    version: 3,
    migrateEntries: (entries) => entries.set('count', `[${entries.get('count')}]`),
  },
];

function getChanges(storedEntries: Record<string, string>) {
  const { changes } = runMigrations(new Map(Object.entries(storedEntries)), MIGRATIONS);
  return Object.fromEntries(changes);
}

it('runs the migrations in order and reports only the changed entries', () => {
  expect(getChanges({ version: '1', legacy: '{"count":4}', other: '1' })).toEqual({
    version: '3',
    legacy: null,
    count: '[4]',
  });
});

it('skips the migrations that have already run', () => {
  expect(getChanges({ version: '2', count: '4' })).toEqual({ version: '3', count: '[4]' });
});

it('changes nothing at the current version', () => {
  expect(getChanges({ version: '3', count: '[4]' })).toEqual({});
});

it('gives an empty storage the current version', () => {
  expect(getChanges({})).toEqual({ version: '3' });
});

it.each([
  ['newerVersion', { version: '4' }],
  ['corrupt', { version: '1', legacy: '{' }],
])('reports %s for %j', (unreadableCause, storedEntries) => {
  expect(() => getChanges(storedEntries)).toThrow(expect.objectContaining({ unreadableCause }));
});
